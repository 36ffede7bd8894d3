import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Button, IconButton } from './buttons';
import { Divider, Row, Stack } from './layout';
import { Text } from './Text';
import { size, space, useColors, useIsWide } from './theme';

interface SheetProps {
  title: string;
  visible: boolean;
  onClose(): void;
  footer?: ReactNode;
  children?: ReactNode;
}

/** Rises from the bottom of a phone, and stands in the middle of a desktop. */
export function Sheet({ title, visible, onClose, footer, children }: SheetProps): ReactNode {
  const { background, scrim } = useColors();
  const { bottom } = useSafeAreaInsets();
  const justifyContent = useIsWide() ? 'center' : 'flex-end';
  return (
    <Modal transparent visible={visible} onRequestClose={onClose} aria-label={title}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, justifyContent, backgroundColor: scrim }}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { backgroundColor: background, paddingBottom: bottom }]}>
          <Row padding="xs" style={{ paddingLeft: space.lg }}>
            <Text role="heading" aria-level={2} variant="heading" grow>
              {title}
            </Text>
            <IconButton icon="close" label="Закрыть" onPress={onClose} />
          </Row>
          <Divider />
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
            <Stack gap="lg" padding="lg">
              {children}
            </Stack>
          </ScrollView>
          {footer && (
            <Stack gap="sm" padding="lg">
              {footer}
            </Stack>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const useToast = create<Toast | null>(() => null);
const useQuestion = create<(Question & { answer(yes: boolean): void }) | null>(() => null);
const TOAST_MS = 4000;

export function toast(message: string, action?: Toast['action']): void {
  useToast.setState({ message, action }, true);
}

export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useQuestion.setState(null, true);
      resolve(yes);
    };
    useQuestion.setState({ ...question, answer }, true);
  });
}

const hideToast = (): void => useToast.setState(null, true);

/** Shows what `toast` and `confirm` ask for. The app has one, at its root. */
export function Overlays(): ReactNode {
  const [shown, question] = [useToast(), useQuestion()];
  const { chrome, chromeLine } = useColors();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    const timer = shown && setTimeout(hideToast, TOAST_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [shown]);

  return (
    <>
      <View role="status" aria-live="polite" style={[styles.toasts, { top: top + space.xs }]}>
        {shown && (
          <Row style={[styles.toast, { backgroundColor: chrome, borderColor: chromeLine }]}>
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
        )}
      </View>
      {question && (
        <Sheet visible title={question.title} onClose={() => question.answer(false)}>
          <Text>{question.message}</Text>
          <Button
            variant={question.danger ? 'danger' : 'primary'}
            label={question.confirmLabel}
            onPress={() => question.answer(true)}
          />
          <Button
            variant="secondary"
            label={question.cancelLabel ?? 'Отмена'}
            onPress={() => question.answer(false)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: size.column,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: size.radius,
  },
  // Over the title and clear of the back button, so that it never hides a screen's main action.
  toasts: {
    position: 'absolute',
    left: size.target,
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
