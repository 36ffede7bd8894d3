import fc from 'fast-check';
import { expect, test } from 'vitest';
import { indexChuckNames } from './chuck-names';

const MODELS = {
  Kitagawa: ['B-12', 'B-21', 'B-208', 'B-210', 'B-212', 'BB208', 'N-08', 'HO-6'],
  AutoStrong: ['N-208', 'V-208', 'SC-7'],
  Chandox: ['SC-7', 'OP-208'],
  Samchully: ['HS-08'],
  Howa: ['H01MA6'],
  Tonfou: ['TF3B-8', 'TF2B-08'],
  Bison: ['2405-200', '2405-200-52K'],
  GOST: ['7100-0009'],
  BelTAPAZ: ['3-250.35.xx'],
  Generic: ['K11-200'],
  Schunk: ['ROTA NCO 210', 'ROTA NC plus 2 215-66'],
};
const entries = Object.entries(MODELS).flatMap(([brand, models]) =>
  models.map((model) => ({ id: `${brand} ${model}`, brand, model, aliases: [] })),
);
const names = indexChuckNames(entries);
const ids = (found) => found.map(({ id }) => id);

test.each([
  ['в208', 'Kitagawa B-208'],
  ['нужны кулачки на китагаву б-208, срочно', 'Kitagawa B-208'],
  ['что идёт в b-208?', 'Kitagawa B-208'],
  ['B-208A6', 'Kitagawa B-208'],
  ['B 208 A2-6', 'Kitagawa B-208'],
  ['B-21 2 шт', 'Kitagawa B-21'],
  ['автостронг в-208', 'AutoStrong V-208'],
  ['н-208', 'AutoStrong N-208'],
  ['Auto Strong SC-07', 'AutoStrong SC-7'],
  ['чандокс sc7', 'Chandox SC-7'],
  ['ор–208', 'Chandox OP-208'],
  ['hs-8', 'Samchully HS-08'],
  ['HO1MA-6', 'Howa H01MA6'],
  ['TF3B-08', 'Tonfou TF3B-8'],
  ['бизон 2405-200-52К', 'Bison 2405-200-52K'],
  ['2405 200', 'Bison 2405-200'],
  ['патрон 7100-0009П', 'GOST 7100-0009'],
  ['3-250.35.14П', 'BelTAPAZ 3-250.35.xx'],
  ['К11 200', 'Generic K11-200'],
  ['шунк nc plus 2 215-66', 'Schunk ROTA NC plus 2 215-66'],
])('«%s» names %s', (text, id) => {
  expect(ids(names.find(text))).toEqual([id]);
  expect(names.search(text)[0].id).toBe(id);
});

test.each(['B-209', 'B-2100', 'NB-208', '2405-200-53K', '2405-200K', 'ROTA NC 210', 'привезите в 12 часов'])(
  '«%s» names nothing',
  (text) => expect(names.find(text)).toEqual([]),
);

test('a name that two brands share gives both', () => {
  expect(ids(names.find('SC-7'))).toEqual(['AutoStrong SC-7', 'Chandox SC-7']);
});

test('a brand that sounds like another does not hide it', () => {
  const both = indexChuckNames([...entries, { id: 'Basin Z-5', brand: 'Basin', model: 'Z-5', aliases: [] }]);
  expect(both.brandsIn('бизон')).toEqual(['Bison', 'Basin']);
  expect(ids(both.search('Bison'))).toContain('Bison 2405-200');
});

test('search completes a name or a brand, the exact model first', () => {
  expect(ids(names.search('b-21'))).toEqual(['Kitagawa B-21', 'Kitagawa B-210', 'Kitagawa B-212']);
  expect(ids(names.search('тонфу'))).toEqual(['Tonfou TF3B-8', 'Tonfou TF2B-08']);
  expect(ids(names.search('кита 208'))).toEqual(['Kitagawa B-208', 'Kitagawa BB208']);
  expect(names.search('')).toHaveLength(entries.length);
});

test('however its dashes are written, a model names itself and no other', () => {
  fc.assert(
    fc.property(fc.constantFrom(...entries), fc.constantFrom('', ' ', '-', ' - ', '—'), (entry, dash) => {
      const text = `Патрон ${entry.brand} ${entry.model.toLowerCase().replaceAll('-', dash)}, 3 шт.`;
      expect(names.find(text)).toEqual([entry]);
    }),
  );
});
