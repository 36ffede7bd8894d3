import { useState, type ComponentProps, type ReactNode } from 'react';
import type { z } from 'zod';
import { messageOf } from '@/api/client/transport';
import { Button, Stack, TextField } from '../ui';

interface Props<Value> extends Pick<ComponentProps<typeof TextField>, 'label' | 'hint' | 'inputMode'> {
  action: string;
  isMain?: boolean;
  initial?: string;
  rule: z.ZodType<Value, string>;
  onSubmit(value: Value): Promise<unknown>;
}

/** One field with its button. A refusal shows beside the field, which keeps what was typed. */
export function FieldAction<Value>({
  action,
  isMain,
  initial = '',
  rule,
  onSubmit,
  ...field
}: Props<Value>): ReactNode {
  const [typed, setTyped] = useState(initial);
  const [error, setError] = useState<string>();
  const [isPending, setIsPending] = useState(false);

  function submit(): void {
    const parsed = rule.safeParse(typed);
    setError(parsed.error?.issues[0]?.message);
    if (!parsed.success || isPending) return;
    setIsPending(true);
    void onSubmit(parsed.data)
      .then(
        () => setTyped(''),
        (refusal: unknown) => setError(messageOf(refusal)),
      )
      .finally(() => setIsPending(false));
  }

  return (
    <Stack gap="sm">
      <TextField {...field} value={typed} error={error} onChangeText={setTyped} onSubmitEditing={submit} />
      <Button
        variant={isMain ? 'primary' : 'secondary'}
        label={action}
        loading={isPending}
        onPress={submit}
      />
    </Stack>
  );
}
