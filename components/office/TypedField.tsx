import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { readField, writeField, type Field } from '@/utils/typed-fields';
import { Checkbox, Chip, FieldError, FormField, Row, size, Stack, Text } from '../ui';
import type { Typed } from './typed-form';

export interface TypedFieldProps<Values> {
  control: Control<Typed, unknown, Values>;
  name: string;
  field: Field;
  hint?: string;
}

function Picked<Values>({ control, name, field, hint }: TypedFieldProps<Values>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Stack gap="xs" role="group" aria-label={field.title} style={{ width: '100%' }}>
      {field.kind === 'flag' ? (
        <Checkbox
          label={field.title}
          description={hint}
          checked={readField(field, value).value === true}
          onChange={(isOn) => onChange(writeField(field, isOn))}
        />
      ) : (
        <>
          <Text variant="smallStrong">{field.title}</Text>
          <Row wrap>
            {Object.values(field.options ?? {}).map((title) => (
              <Chip
                key={title}
                label={title}
                selected={title === value}
                onPress={() => onChange(title === value ? '' : title)}
              />
            ))}
          </Row>
        </>
      )}
      <FieldError message={fieldState.error?.message} />
    </Stack>
  );
}

/** Stands in a wrapping row, where short fields share a line. */
export function TypedField<Values>(props: TypedFieldProps<Values>): ReactNode {
  const { control, name, field, hint } = props;
  if (field.kind === 'flag' || field.kind === 'choice') return <Picked {...props} />;
  const isShort = field.kind !== 'text' && field.kind !== 'list';
  const label = field.kind === 'money' ? `${field.title} с НДС, ₽` : field.title;
  return (
    <Stack style={isShort ? { flexGrow: 1, flexBasis: size.side * 0.75 } : { width: '100%' }}>
      <FormField
        {...{ control, name, label, hint }}
        inputMode={isShort && field.kind !== 'thread' ? 'decimal' : 'text'}
      />
    </Stack>
  );
}
