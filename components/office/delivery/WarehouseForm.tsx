import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useRouteMutation } from '@/api/client/queries';
import { CARRIER_METHODS, METHOD_TITLES, type CarrierMethod } from '@/api/contract/delivery';
import { deliverySettingsRoutes, warehouse, type Warehouse } from '@/api/contract/delivery-settings';
import { PlaceSheet } from '@/components/delivery/sheets';
import {
  Button,
  Card,
  ErrorNotice,
  FieldError,
  FormField,
  List,
  ListRow,
  Row,
  Stepper,
  Text,
  toast,
} from '@/components/ui';

const BLANK = {
  address: { line: '', postalCode: '' },
  hours: '',
  contact: { name: '', phone: '' },
  handlingDays: 1,
  dropOffPoints: { courier_network: '', freight: '', post: '' },
};
const POINT_NAMES: Record<CarrierMethod, string> = {
  courier_network: 'код пункта приёма',
  freight: 'номер терминала',
  post: 'индекс отделения',
};

export function WarehouseForm({
  saved,
  connected,
}: {
  saved: Warehouse | null;
  connected: CarrierMethod[];
}): ReactNode {
  const save = useRouteMutation(deliverySettingsRoutes.saveWarehouse, [
    deliverySettingsRoutes.getDeliverySettings,
  ]);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(warehouse),
    defaultValues: saved ?? BLANK,
  });
  const { field: place, fieldState } = useController({ control, name: 'place' });
  const { field: days } = useController({ control, name: 'handlingDays' });
  const [isPickingPlace, setIsPickingPlace] = useState(false);
  const submit = handleSubmit((body) => save.mutate({ body }, { onSuccess: () => toast('Склад сохранён') }));

  return (
    <Card>
      <List>
        <ListRow
          icon="company"
          title={place.value?.name ?? 'Выбрать город'}
          subtitle={place.value?.region}
          onPress={() => setIsPickingPlace(true)}
        />
      </List>
      <FieldError message={fieldState.error && 'Укажите город'} />
      <FormField control={control} name="address.line" label="Улица и дом" />
      <FormField
        control={control}
        name="address.postalCode"
        label="Индекс"
        inputMode="numeric"
        maxLength={6}
      />
      <FormField control={control} name="hours" label="Часы работы" placeholder="Пн–Пт 9:00–18:00" />
      <FormField control={control} name="contact.name" label="Кому звонит перевозчик" />
      <FormField control={control} name="contact.phone" label="Телефон" inputMode="tel" />
      <Row>
        <Text variant="smallStrong" grow>
          Рабочих дней на сборку
        </Text>
        <Stepper
          label="Рабочих дней на сборку"
          min={0}
          max={30}
          value={days.value}
          onChange={days.onChange}
        />
      </Row>
      {CARRIER_METHODS.map((method) => (
        <FormField
          key={method}
          control={control}
          name={`dropOffPoints.${method}`}
          label={`${METHOD_TITLES[method]}: ${POINT_NAMES[method]}`}
          hint={
            connected.includes(method)
              ? 'Куда вы привозите груз. Пусто — отправка с адреса склада.'
              : 'Перевозчик не подключён: цену и трек-номер вводит менеджер.'
          }
        />
      ))}
      <ErrorNotice error={save.error} />
      <Button label="Сохранить склад" loading={save.isPending} onPress={submit} />
      {isPickingPlace && (
        <PlaceSheet
          onClose={() => setIsPickingPlace(false)}
          onPick={(picked) => {
            setIsPickingPlace(false);
            place.onChange(picked.place);
          }}
        />
      )}
    </Card>
  );
}
