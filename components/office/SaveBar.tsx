import type { ReactNode } from 'react';
import { Button, ErrorNotice, FieldError } from '../ui';

interface Props {
  form: { hasErrors: boolean };
  save: { error: unknown; isPending: boolean };
  onPress(): void;
}

export function SaveBar({ form, save, onPress }: Props): ReactNode {
  return (
    <>
      {form.hasErrors ? (
        <FieldError message="Не сохранено: исправьте отмеченные поля" />
      ) : (
        <ErrorNotice error={save.error} />
      )}
      <Button label="Сохранить" loading={save.isPending} onPress={onPress} />
    </>
  );
}
