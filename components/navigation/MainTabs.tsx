import { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, size, space, Text, Touchable, useColors, useIsWide, type IconName } from '../ui';

type BarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Главная', icon: 'home' },
  { name: 'catalog', title: 'Каталог', icon: 'catalog' },
  { name: 'cart', title: 'Корзина', icon: 'cart' },
  { name: 'chat', title: 'Менеджер', icon: 'chat' },
  { name: 'profile', title: 'Профиль', icon: 'profile' },
];

function TabBar({ state, navigation, insets }: BarProps): ReactNode {
  const { chrome } = useColors();
  const isWide = useIsWide();
  return (
    <View
      role="tablist"
      style={[isWide ? styles.rail : styles.bar, { backgroundColor: chrome, paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ name, title, icon }) => {
        const isCurrent = state.routes[state.index]?.name === name;
        const color = isCurrent ? 'accent' : 'onChromeMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(name)}
            style={isWide ? styles.railTab : styles.barTab}
          >
            <Icon name={icon} color={color} />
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
  rail: { width: 4 * size.target, paddingTop: space.xs },
  railTab: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.xl },
});
