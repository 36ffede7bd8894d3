import { useState, type ReactNode } from 'react';
import { useForgetAddress, usePickupPoints, usePlaces } from '@/api/client/delivery';
import {
  METHOD_TITLES,
  placeTitle,
  type CarrierMethod,
  type Place,
  type SavedAddress,
} from '@/api/contract/delivery';
import {
  EmptyState,
  ErrorNotice,
  IconButton,
  List,
  ListRow,
  QueryState,
  Row,
  SearchField,
  Section,
  Sheet,
  Stack,
  Text,
} from '../ui';
import { useSettled } from './use-settled';

interface PlaceSheetProps {
  saved?: SavedAddress[];
  onPick(picked: SavedAddress | { place: Place }): void;
  onClose(): void;
}

export function PlaceSheet({ saved = [], onPick, onClose }: PlaceSheetProps): ReactNode {
  const [typed, setTyped] = useState('');
  const places = usePlaces(useSettled(typed));
  const forget = useForgetAddress();
  const name = typed.trim();
  return (
    <Sheet visible title="Город или посёлок" onClose={onClose}>
      <SearchField
        label="Название"
        placeholder="Например, Екатеринбург"
        autoFocus
        maxLength={120}
        value={typed}
        onChangeText={setTyped}
      />
      <ErrorNotice error={forget.error ?? (name && places.error)} />
      {name.length > 1 && (
        <List>
          {places.data?.items.map((place) => (
            <ListRow
              key={place.fiasId ?? placeTitle(place)}
              title={place.name}
              subtitle={place.region}
              onPress={() => onPick({ place })}
            />
          ))}
          <ListRow
            icon="edit"
            title={`Оставить «${name}»`}
            subtitle="Если нужного места нет в подсказках"
            onPress={() =>
              onPick({ place: { name, region: null, postalCode: null, fiasId: null, kladrId: null } })
            }
          />
        </List>
      )}
      {!name && saved.length > 0 && (
        <Section title="Сохранённые адреса">
          <List>
            {saved.map((one) => {
              const title = [one.place.name, one.address?.line].filter(Boolean).join(', ');
              return (
                <Row key={one.id} gap="none">
                  <Stack grow>
                    <ListRow title={title} subtitle={one.recipient.name} onPress={() => onPick(one)} />
                  </Stack>
                  <IconButton
                    icon="trash"
                    color="muted"
                    label={`Забыть адрес: ${title}`}
                    onPress={() => forget.mutate({ params: { id: one.id } })}
                  />
                </Row>
              );
            })}
          </List>
        </Section>
      )}
    </Sheet>
  );
}

interface PointSheetProps {
  quoteId: string;
  method: CarrierMethod;
  onPick(code: string): void;
  onClose(): void;
}

export function PointSheet({ quoteId, method, onPick, onClose }: PointSheetProps): ReactNode {
  const [typed, setTyped] = useState('');
  const points = usePickupPoints(quoteId, method, useSettled(typed));
  return (
    <Sheet visible title={`${METHOD_TITLES[method]}: где получить`} onClose={onClose}>
      <SearchField
        label="Поиск пункта"
        placeholder="Улица или индекс"
        maxLength={100}
        value={typed}
        onChangeText={setTyped}
      />
      <QueryState query={points}>
        {({ items, total }) =>
          total === 0 ? (
            <EmptyState
              icon="box"
              title={typed ? 'Ничего не нашлось' : 'Нет пункта, который примет этот заказ'}
              message={
                typed ? 'Попробуйте другую улицу.' : 'Выберите доставку до двери или другого перевозчика.'
              }
            />
          ) : (
            <>
              <List>
                {items.map(({ code, address, hours }) => (
                  <ListRow key={code} title={address} subtitle={hours} onPress={() => onPick(code)} />
                ))}
              </List>
              <Text variant="small" color="muted">
                {total > items.length
                  ? `Показано ${items.length} из ${total}. Введите улицу, чтобы найти ближайший.`
                  : 'В списке только пункты, которые примут заказ такого веса и размера.'}
              </Text>
            </>
          )
        }
      </QueryState>
    </Sheet>
  );
}
