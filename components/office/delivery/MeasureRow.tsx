import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FormField, Row, Stack } from '@/components/ui';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** The box's place in the form's `boxes`. */
  index: number;
  labels: readonly (readonly [field: string, label: string])[];
}

export function MeasureRow<Values extends FieldValues, Output>({
  control,
  index,
  labels,
}: Props<Values, Output>): ReactNode {
  return (
    <Row align="flex-start">
      {labels.map(([field, label]) => (
        <Stack key={field} grow>
          <FormField
            control={control}
            name={`boxes.${index}.${field}` as FieldPath<Values>}
            label={label}
            inputMode="decimal"
          />
        </Stack>
      ))}
    </Row>
  );
}
