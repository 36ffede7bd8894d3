import { router, useIsFocused, useSegments } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './buttons';
import { Divider, Row, Stack } from './layout';
import { Text } from './Text';
import { size, space, useColors } from './theme';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Props {
  title: string;
  /** Icon buttons at the right of the header, in the `onChrome` colour. */
  actions?: ReactNode;
  /** Continues the header's dark band. */
  banner?: ReactNode;
  /** Pinned to the bottom: the main action. */
  footer?: ReactNode;
  /** False for a screen that fills its space itself, with a list or a camera. */
  scroll?: boolean;
  /** Uses a desktop's whole width, and not one column. */
  wide?: boolean;
  children?: ReactNode;
}

export function Screen({ title, actions, banner, footer, scroll = true, wide, children }: Props): ReactNode {
  const { background, chrome, surface } = useColors();
  const [group] = useSegments();
  const [isTab] = useState(group === '(tabs)');
  // A browser keeps a tab that was left under the open one, where the keyboard would still reach it.
  const isCovered = !useIsFocused() && isTab && Platform.OS === 'web';
  const { bottom } = useSafeAreaInsets();
  const column = [styles.column, { maxWidth: wide ? size.page : size.column }];
  const band = banner && (
    <View style={{ backgroundColor: chrome }}>
      <Stack padding="lg" style={[column, { paddingTop: space.xs }]}>
        {banner}
      </Stack>
    </View>
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: background }, isCovered && { visibility: 'hidden' }]}
    >
      <View style={{ backgroundColor: chrome }}>
        <Row gap="none" style={[column, styles.header, isTab && { paddingLeft: space.lg }]}>
          {!isTab && <IconButton icon="back" label="Назад" color="onChrome" onPress={goBack} />}
          <Text role="heading" aria-level={1} variant="heading" color="onChrome" numberOfLines={2} grow>
            {title}
          </Text>
          {actions}
        </Row>
      </View>
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
          {band}
          <Stack gap="xl" padding="lg" style={column}>
            {children}
          </Stack>
        </ScrollView>
      ) : (
        <>
          {band}
          <View style={[column, styles.fill]}>{children}</View>
        </>
      )}
      <View style={{ backgroundColor: footer ? surface : background, paddingBottom: isTab ? 0 : bottom }}>
        {footer && (
          <>
            <Divider />
            <Stack gap="sm" padding="md" style={[column, { paddingHorizontal: space.lg }]}>
              {footer}
            </Stack>
          </>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  header: { minHeight: size.target + space.sm, paddingHorizontal: space.xs },
});
