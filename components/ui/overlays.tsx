import { type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Button, IconButton } from './buttons';
import { Divider, Row, Stack } from './layout';
import { Text } from './Text';
import { size, space, useColors, useIsWide } from './theme';
import { CurrentToast, ToastHost } from './toasts';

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
  const { top, bottom } = useSafeAreaInsets();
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
        <ToastHost top={top} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const useQuestion = create<(Question & { answer(yes: boolean): void }) | null>(() => null);

export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useQuestion.setState(null, true);
      resolve(yes);
    };
    useQuestion.setState({ ...question, answer }, true);
  });
}

/** Shows what `toast` and `confirm` ask for. The app has one, at its root. */
export function Overlays(): ReactNode {
  const question = useQuestion();
  return (
    <>
      <ToastHost />
      <CurrentToast />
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
});
