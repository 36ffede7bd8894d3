import { useState, type ComponentProps, type ReactNode } from 'react';
import type { z } from 'zod';
import { useStreets } from '@/api/client/delivery';
import { recipient, streetAddress, type Place } from '@/api/contract/delivery';
import { List, ListRow, TextField } from '../ui';
import type { Draft } from './selection';
import { useSettled } from './use-settled';

const SHOWN_STREETS = 4;

interface Props {
  draft: Draft;
  onChange(change: Partial<Draft>): void;
}

/** These fields have no button of their own, so each shows its error once it has been left. */
function CheckedField({ rule, ...field }: ComponentProps<typeof TextField> & { rule: z.ZodType }): ReactNode {
  const [wasLeft, setWasLeft] = useState(false);
  const error = wasLeft ? rule.safeParse(field.value).error?.issues[0]?.message : undefined;
  return <TextField {...field} error={error} onBlur={() => setWasLeft(true)} />;
}

export function DoorFields({ place, draft, onChange }: Props & { place: Place }): ReactNode {
  const [query, setQuery] = useState('');
  const streets = useStreets(place, useSettled(query));
  const suggestions = (query && streets.data?.items.slice(0, SHOWN_STREETS)) || [];
  return (
    <>
      <CheckedField
        label="Улица и дом"
        rule={streetAddress.shape.line}
        autoComplete="street-address"
        maxLength={200}
        value={draft.street}
        onChangeText={(street) => {
          setQuery(street);
          onChange({ street });
        }}
      />
      {suggestions.length > 0 && (
        <List>
          {suggestions.map(({ line, postalCode, hasHouse }) => (
            <ListRow
              key={line}
              title={line}
              onPress={() => {
                setQuery('');
                onChange({ street: hasHouse ? line : `${line}, д `, postalCode: postalCode ?? '' });
              }}
            />
          ))}
        </List>
      )}
      <CheckedField
        label="Индекс, если знаете"
        rule={draft.postalCode ? streetAddress.shape.postalCode : streetAddress.shape.postalCode.catch(null)}
        inputMode="numeric"
        autoComplete="postal-code"
        maxLength={6}
        value={draft.postalCode}
        onChangeText={(postalCode) => onChange({ postalCode })}
      />
    </>
  );
}

export function RecipientFields({ draft, onChange }: Props): ReactNode {
  return (
    <>
      <CheckedField
        label="Получатель"
        placeholder="Фамилия и имя"
        rule={recipient.shape.name}
        autoComplete="name"
        maxLength={100}
        value={draft.name}
        onChangeText={(name) => onChange({ name })}
      />
      <CheckedField
        label="Телефон получателя"
        rule={recipient.shape.phone}
        inputMode="tel"
        autoComplete="tel"
        maxLength={40}
        value={draft.phone}
        onChangeText={(phone) => onChange({ phone })}
      />
    </>
  );
}
