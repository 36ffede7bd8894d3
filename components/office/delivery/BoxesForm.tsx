import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useRouteMutation } from '@/api/client/queries';
import { box, deliverySettingsRoutes, type BoxList } from '@/api/contract/delivery-settings';
import { Button, Card, ErrorNotice, FormField, IconButton, Row, Stack, toast } from '@/components/ui';
import { MeasureRow } from './MeasureRow';
import { massAsTyped, SIDE_LABELS, sizeAsTyped, typedMass, typedSize } from './measures';

const typedBoxes = z.object({
  boxes: z.array(typedSize.extend({ name: box.shape.name, tareG: typedMass, maxLoadG: typedMass })),
});
const ROWS = [
  SIDE_LABELS,
  [
    ['tareG', 'Масса тары, кг'],
    ['maxLoadG', 'Выдерживает, кг'],
  ],
] as const;
const BLANK = { name: '', lengthMm: '', widthMm: '', heightMm: '', tareG: '', maxLoadG: '' };

export function BoxesForm({ boxes }: BoxList): ReactNode {
  const save = useRouteMutation(deliverySettingsRoutes.saveBoxes, [
    deliverySettingsRoutes.getDeliverySettings,
  ]);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typedBoxes),
    defaultValues: {
      boxes: boxes.map((one) => ({
        ...sizeAsTyped(one),
        name: one.name,
        tareG: massAsTyped(one.tareG),
        maxLoadG: massAsTyped(one.maxLoadG),
      })),
    },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'boxes' });
  const submit = handleSubmit((body) =>
    save.mutate({ body }, { onSuccess: () => toast('Коробки сохранены') }),
  );

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id} role="group" aria-label={`Коробка ${index + 1}`}>
          <Row align="flex-end">
            <Stack grow>
              <FormField control={control} name={`boxes.${index}.name`} label="Название" />
            </Stack>
            <IconButton
              icon="trash"
              label="Убрать коробку"
              disabled={fields.length === 1}
              onPress={() => remove(index)}
            />
          </Row>
          {ROWS.map((row) => (
            <MeasureRow key={row[0][0]} control={control} index={index} labels={row} />
          ))}
        </Card>
      ))}
      <ErrorNotice error={save.error} />
      <Row wrap>
        <Button variant="secondary" icon="plus" label="Добавить коробку" onPress={() => append(BLANK)} />
        <Button grow label="Сохранить коробки" loading={save.isPending} onPress={submit} />
      </Row>
    </>
  );
}
