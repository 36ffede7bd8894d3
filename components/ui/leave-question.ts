import { usePreventRemove } from 'expo-router';
import { confirm } from './overlays';

const QUESTION = {
  title: 'Выйти без сохранения?',
  message: 'То, что вы ввели, пропадёт.',
  confirmLabel: 'Выйти',
  cancelLabel: 'Остаться',
  danger: true,
};

/** Asks before a screen with unsaved input is closed. */
export function useLeaveQuestion(hasUnsavedInput: boolean): void {
  usePreventRemove(hasUnsavedInput, ({ repeat }) => {
    void confirm(QUESTION).then((isSure) => isSure && repeat());
  });
}
