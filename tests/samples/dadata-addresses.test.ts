import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { addressSuggestion, placeOf, streetLineOf } from '@/api/server/delivery/places';

test('a recorded DaData reply gives the town, and not the street, as the place', () => {
  const recorded = JSON.parse(readFileSync('../shared/samples/dadata/suggest_address.json', 'utf8'));
  const suggestions = addressSuggestion.array().parse(recorded.suggestions);

  expect(placeOf(suggestions[0]!)).toEqual({
    name: 'Воронеж',
    region: 'Воронежская обл',
    postalCode: '394036',
    fiasId: '5bf5ddff-6353-4a3d-80c4-6fb27f00c6c1',
    kladrId: '3600000100000',
  });
  expect(suggestions.map(streetLineOf)).toEqual([
    'ул Мира, д 125',
    'ул Солдатское поле, д 125',
    'ул Солдатское поле, уч 125',
  ]);
});
