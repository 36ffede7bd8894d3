import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { ApiError } from '@/api/contract/errors';
import { useLeaveQuestion } from '@/components/ui/leave-question';
import { readField, writeField, type Field, type FieldValue } from '@/utils/typed-fields';

export type Typed = Record<string, string>;

export interface TypedForm<Values> {
  control: Control<Typed, unknown, Values>;
  hasErrors: boolean;
  /** A press handler. `changed` holds only what was edited. The server's refusals show beside their fields. */
  submitting(save: (values: Values, changed: Partial<Values>) => Promise<Values>): () => void;
}

/** A form of fields that are typed as text, and then held to the contract's schema. */
export function useTypedForm<Values extends Record<string, FieldValue>>(
  fields: Record<keyof Values & string, Field>,
  schema: z.ZodObject,
  initial: Partial<Values>,
): TypedForm<Values> {
  const entries = Object.entries<Field>(fields);
  const asTyped = (values: Partial<Values>): Typed =>
    Object.fromEntries(entries.map(([key, field]) => [key, writeField(field, values[key] ?? null)]));
  const ruleOf = (key: string, field: Field): z.ZodType =>
    z.string().transform((text, context) => {
      const { value, fault } = readField(field, text);
      const refusal = fault ?? (schema.shape[key] as z.ZodType).safeParse(value).error?.issues[0]?.message;
      if (refusal) context.addIssue(value === null ? 'Заполните это поле' : refusal);
      return value;
    });
  const typedSchema = z.object(Object.fromEntries(entries.map(([key, field]) => [key, ruleOf(key, field)])));
  const { control, handleSubmit, setError, reset, formState } = useForm<Typed, unknown, Values>({
    resolver: zodResolver(typedSchema as unknown as z.ZodType<Values, Typed>),
    // A page may open from the cache. Fields that were not edited follow the fresh reply.
    values: asTyped(initial),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { dirtyFields, errors } = formState;
  useLeaveQuestion(Object.keys(dirtyFields).length > 0);

  function showRefusal(error: unknown): void {
    const refused = (error instanceof ApiError && error.fields) || {};
    for (const [key, message] of Object.entries(refused)) if (key in fields) setError(key, { message });
  }

  return {
    control,
    hasErrors: Object.keys(errors).length > 0,
    submitting: (save) =>
      handleSubmit((values) => {
        const changed = Object.fromEntries(Object.entries(values).filter(([key]) => dirtyFields[key]));
        const keep = (saved: Values): void =>
          reset(asTyped(saved), { keepDirtyValues: false, keepErrors: false });
        return save(values, changed as Partial<Values>).then(keep, showRefusal);
      }),
  };
}
