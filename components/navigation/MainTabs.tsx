import { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCart } from '@/api/client/cart';
import { useIsInboxOnly } from '../chat/InboxOnly';
import { Icon, size, space, Text, Touchable, useColors, useIsWide, type IconName } from '../ui';

type BarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Главная', icon: 'home' },
  { name: 'catalog', title: 'Каталог', icon: 'catalog' },
  { name: 'cart', title: 'Корзина', icon: 'cart' },
  { name: 'chat', title: 'Чат', icon: 'chat' },
  { name: 'profile', title: 'Профиль', icon: 'profile' },
];

function TabBar({ state, navigateToTab, insets }: BarProps): ReactNode {
  const { chrome, accent } = useColors();
  const isWide = useIsWide();
  const lineCount = useCart().data?.lines.length ?? 0;
  if (useIsInboxOnly()) return <View style={{ height: insets.bottom }} />;
  return (
    <View
      role="tablist"
      style={[isWide ? styles.rail : styles.bar, { backgroundColor: chrome, paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ name, title, icon }) => {
        const route = state.routes.find((one) => one.name === name);
        const isCurrent = route === state.routes[state.index];
        const color = isCurrent ? 'accent' : 'onChromeMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => route && navigateToTab(route.key)}
            style={isWide ? styles.railTab : styles.barTab}
          >
            <View>
              <Icon name={icon} color={color} />
              {name === 'cart' && lineCount > 0 && (
                <Text
                  variant="caption"
                  color="onAccent"
                  align="center"
                  style={[styles.count, { backgroundColor: accent }]}
                >
                  {lineCount}
                </Text>
              )}
            </View>
            <Text
              variant={isWide ? 'strong' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function MainTabs(): ReactNode {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false, tabBarPosition }}>
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  barTab: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  count: {
    position: 'absolute',
    top: -space.xs,
    left: space.lg,
    minWidth: space.lg,
    borderRadius: size.radius,
  },
  rail: { width: 4 * size.target, paddingTop: space.xs },
  railTab: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.xl },
});
