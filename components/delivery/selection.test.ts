import type { Quote } from '@/api/contract/delivery';
import { draftOf, exactRequest, selectionOf } from './selection';

const place = { name: 'Уфа', region: null, postalCode: null, fiasId: null, kladrId: null };
const recipient = { name: 'Кладовщик', phone: '8 912 345 67 89' };
const toPoint = draftOf({ method: 'post', mode: 'point', place, pointCode: '450000', recipient });
const toDoor = draftOf({
  method: 'freight',
  mode: 'door',
  place,
  address: { line: 'ул Мира, 5', postalCode: null },
  recipient,
});

function quoteWith(more: object): Quote {
  const options = [{ method: 'post', mode: 'point', priceKopecks: 746_01 }];
  return {
    id: '6f1c3a52-8d0b-4c7e-9a41-2b5d7e9f0c13',
    place,
    point: null,
    options,
    gaps: [],
    ...more,
  } as Quote;
}

test('a point is ordered only under the quote that was made for it', () => {
  const { point } = exactRequest(place, toPoint);
  expect(selectionOf(toPoint, quoteWith({}))).toBeNull();
  expect(selectionOf(toPoint, quoteWith({ point }))).toMatchObject({
    priceKopecks: 746_01,
    choice: { managerPrice: false },
  });
});

test('a way without a price goes to the manager, unless it is refused or still being counted', () => {
  const under = (kind: string) => selectionOf(toDoor, quoteWith({ gaps: [{ ...toDoor.way, kind }] }));
  expect(under('no_price')).toMatchObject({ priceKopecks: null, choice: { managerPrice: true } });
  expect([under('refused'), under('pending')]).toEqual([null, null]);
});

test.each([{ phone: '345-67-89' }, { street: 'ул Мира' }, { postalCode: '450' }])(
  '%j is not ready to order',
  (typed) => {
    const quote = quoteWith({ gaps: [{ ...toDoor.way, kind: 'no_price' }] });
    expect(selectionOf({ ...toDoor, ...typed }, quote)).toBeNull();
  },
);
