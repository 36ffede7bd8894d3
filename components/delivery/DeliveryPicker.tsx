import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { useDeliveryStart, useQuote } from '@/api/client/delivery';
import type { DeliveryStart, Place } from '@/api/contract/delivery';
import { formatDayAndMonth } from '@/utils/moscow-time';
import { Badge, Button, ErrorNotice, List, ListRow, QueryState, Stack, Text } from '../ui';
import { DoorFields, RecipientFields } from './fields';
import { draftOf, exactRequest, selectionOf, type DeliverySelection, type Draft } from './selection';
import { PlaceSheet, PointSheet } from './sheets';
import { WayList, WayRow } from './WayList';

export type { DeliverySelection };

interface Props {
  /** Changes with the cart's lines, and after a `quote_expired` refusal. */
  cartKey: string;
  /** Null while the choice is incomplete. */
  onChange(selection: DeliverySelection | null): void;
}

const PICKUP: DeliverySelection = { choice: { method: 'pickup' }, priceKopecks: 0 };

function Report({
  selection,
  onChange,
}: Pick<Props, 'onChange'> & { selection: DeliverySelection | null }): null {
  const report = useEffectEvent(onChange);
  useEffect(() => report(selection), [selection]);
  return null;
}

interface CarriersProps extends Props {
  place: Place;
  draft: Draft;
  onEdit(change: Partial<Draft>): void;
}

function Carriers({ place, draft, onEdit, cartKey, onChange }: CarriersProps): ReactNode {
  const [isPickingPoint, setIsPickingPoint] = useState(false);
  // The town's quote stays on screen while the one for a point or postcode loads, or when that is refused.
  const town = useQuote({ place }, cartKey);
  const exact = useQuote(exactRequest(place, draft), cartKey);
  const selection = useMemo(() => selectionOf(draft, exact.data), [draft, exact.data]);
  const { way } = draft;
  const point = exact.data?.point;

  return (
    <>
      <Report selection={selection} onChange={onChange} />
      <QueryState query={town}>
        {(quote) => (
          <>
            <WayList quote={exact.data ?? quote} way={way} onChange={(chosen) => onEdit({ way: chosen })} />
            <Text variant="small" color="muted">
              Цены с НДС и страховкой. Даты — при оплате сегодня.
            </Text>
            <ErrorNotice error={exact.error} />
            {exact.isError && (
              <Button
                variant="secondary"
                label="Пересчитать"
                icon="retry"
                onPress={() => void exact.refetch()}
              />
            )}
            {way?.mode === 'point' && (
              <List>
                <ListRow
                  icon="box"
                  title={point?.address ?? 'Выбрать пункт'}
                  subtitle={point?.hours}
                  onPress={() => setIsPickingPoint(true)}
                />
              </List>
            )}
            {way?.mode === 'door' && <DoorFields place={place} draft={draft} onChange={onEdit} />}
            {way && <RecipientFields draft={draft} onChange={onEdit} />}
            {!selection && !exact.isFetching && (
              <Badge tone="warning" label={way ? 'Укажите, куда и кому доставить' : 'Выберите перевозчика'} />
            )}
            {way && isPickingPoint && (
              <PointSheet
                quoteId={quote.id}
                method={way.method}
                onClose={() => setIsPickingPoint(false)}
                onPick={(code) => {
                  setIsPickingPoint(false);
                  onEdit({ points: { ...draft.points, [way.method]: code } });
                }}
              />
            )}
          </>
        )}
      </QueryState>
    </>
  );
}

function Picker({
  start: { pickup, last, addresses },
  ...props
}: Props & { start: DeliveryStart }): ReactNode {
  const [isPickup, setIsPickup] = useState(last === null);
  const [draft, setDraft] = useState(() => draftOf(last ?? addresses[0]));
  const [isPickingPlace, setIsPickingPlace] = useState(false);
  const edit = (change: Partial<Draft>): void => setDraft((current) => ({ ...current, ...change }));
  const { place } = draft;
  const where = pickup.warehouse
    ? `${pickup.warehouse.address}. ${pickup.warehouse.hours}`
    : 'Адрес склада сообщит менеджер';

  return (
    <Stack>
      <Stack role="radiogroup" aria-label="Способ получения">
        <List>
          <WayRow
            title="Самовывоз"
            price="Бесплатно"
            detail={`${where}. При оплате сегодня — с ${formatDayAndMonth(pickup.readyDay)}.`}
            checked={isPickup}
            onPress={() => setIsPickup(true)}
          />
          <WayRow
            title="Доставка по России"
            detail="СДЭК, Деловые Линии, Почта России"
            checked={!isPickup}
            onPress={() => {
              setIsPickup(false);
              setIsPickingPlace(!place);
            }}
          />
        </List>
      </Stack>
      {!isPickup && (
        <List>
          <ListRow
            icon="truck"
            title={place?.name ?? 'Выбрать город'}
            subtitle={place?.region}
            onPress={() => setIsPickingPlace(true)}
          />
        </List>
      )}
      {!isPickup && place ? (
        <Carriers {...props} place={place} draft={draft} onEdit={edit} />
      ) : (
        <Report selection={isPickup ? PICKUP : null} onChange={props.onChange} />
      )}
      {isPickingPlace && (
        <PlaceSheet
          saved={addresses}
          onClose={() => setIsPickingPlace(false)}
          onPick={(picked) => {
            setIsPickingPlace(false);
            setDraft({ ...draftOf({ recipient: draft, ...picked }), way: draft.way });
          }}
        />
      )}
    </Stack>
  );
}

/** Starts from the buyer's last choice, or from self-pickup. */
export function DeliveryPicker(props: Props): ReactNode {
  const start = useDeliveryStart();
  return <QueryState query={start}>{(data) => <Picker {...props} start={data} />}</QueryState>;
}
