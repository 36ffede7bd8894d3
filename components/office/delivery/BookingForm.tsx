import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useOrderCommand } from '@/api/client/office-orders';
import { shipmentRoutes, type OfficeDelivery } from '@/api/contract/shipments';
import { Button, ErrorNotice, Stack, Text } from '@/components/ui';
import { MeasureRow } from './MeasureRow';
import { massAsTyped, SIDE_LABELS, sizeAsTyped, typedMass, typedSize } from './measures';

const measuredBoxes = z.object({ boxes: z.array(typedSize.extend({ weightG: typedMass })) });
const FIELDS = [['weightG', 'Брутто, кг'], ...SIDE_LABELS] as const;

export function BoxContents({
  box,
  index,
}: {
  box: OfficeDelivery['boxes'][number];
  index: number;
}): ReactNode {
  return (
    <Stack gap="none">
      <Text variant="smallStrong">{`Место ${index + 1}: ${box.name}`}</Text>
      {box.contents.map((line) => (
        <Text key={line} variant="small" color="muted">
          {line}
        </Text>
      ))}
    </Stack>
  );
}

export function BookingForm({
  orderId,
  boxes,
}: {
  orderId: string;
  boxes: OfficeDelivery['boxes'];
}): ReactNode {
  const book = useOrderCommand(shipmentRoutes.book);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(measuredBoxes),
    values: { boxes: boxes.map((box) => ({ ...sizeAsTyped(box), weightG: massAsTyped(box.weightG) })) },
  });
  return (
    <>
      {boxes.map((box, index) => (
        <Stack key={index} gap="sm" role="group" aria-label={`Место ${index + 1}`}>
          <BoxContents box={box} index={index} />
          <MeasureRow control={control} index={index} labels={FIELDS} />
        </Stack>
      ))}
      <ErrorNotice error={book.error} />
      <Button
        icon="truck"
        label="Оформить у перевозчика"
        loading={book.isPending}
        onPress={handleSubmit((body) => book.mutate({ params: { id: orderId }, body }))}
      />
    </>
  );
}
