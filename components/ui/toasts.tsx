import { Portal, PortalHost } from '@rn-primitives/portal';
import { useSegments } from 'expo-router';
import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Button } from './buttons';
import { Row } from './layout';
import { Text } from './Text';
import { size, space, useColors } from './theme';

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const TOAST_MS = 4000;

const useToast = create<Toast | null>(() => null);
const useHosts = create<string[]>(() => []);

const hideToast = (): void => useToast.setState(null, true);

export function toast(message: string, action?: Toast['action']): void {
  useToast.setState({ message, action }, true);
}

/** A place for toasts. A sheet covers the whole app, so each has its own, and the latest one is used. */
export function ToastHost({ top = 0 }: { top?: number }): ReactNode {
  const name = useId();
  const [group] = useSegments();
  // Over the title and clear of the back button, so that it never hides a screen's main action.
  const place = { top: top + space.xs, left: group === '(tabs)' ? space.sm : size.target };
  useEffect(() => {
    useHosts.setState((hosts) => [...hosts, name], true);
    return () => useHosts.setState((hosts) => hosts.filter((host) => host !== name), true);
  }, [name]);
  return (
    <View role="status" aria-live="polite" style={[styles.host, place]}>
      <PortalHost name={name} />
    </View>
  );
}

export function CurrentToast(): ReactNode {
  const [shown, hostName] = [useToast(), useHosts((hosts) => hosts.at(-1))];
  const { chrome, accent } = useColors();
  useEffect(() => {
    const timer = shown && setTimeout(hideToast, TOAST_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [shown]);
  if (!shown) return null;
  return (
    <Portal name="toast" hostName={hostName}>
      <Row key="toast" style={[styles.toast, { backgroundColor: chrome, borderColor: accent }]}>
        <Text variant="small" color="onChrome" grow>
          {shown.message}
        </Text>
        {shown.action && (
          <Button
            variant="onChrome"
            label={shown.action.label}
            onPress={() => {
              hideToast();
              shown.action?.onPress();
            }}
          />
        )}
      </Row>
    </Portal>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    right: space.sm,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: size.column / 1.5,
    minHeight: size.target,
    padding: space.sm,
    paddingLeft: space.lg,
    borderWidth: size.line,
    borderRadius: size.radius,
  },
});
