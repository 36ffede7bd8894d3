import fc from 'fast-check';
import { expect, it } from 'vitest';
import { searchTermsOf, searchTextOf } from './search';
import { Selection } from './selection';
import { createWordIndex } from './word-index';

const word = fc.oneof(
  fc.stringMatching(/^[ab1-3-]{1,6}$/),
  fc.constantFrom('кулачок', 'кулачки', 'мягкие', 'сырые', 'болт', 'винты', 'М12×30'),
);
const words = (maxLength: number) => fc.array(word, { maxLength }).map((all) => all.join(' '));
const row = fc
  .record({ name: words(6), sku: word })
  .map((named) => ({ ...named, searchText: searchTextOf(named) }));

it('finds what reading every text finds', () => {
  fc.assert(
    fc.property(fc.array(row, { maxLength: 100, size: 'max' }), words(2), (rows: any[], query) => {
      const holdsAll = ({ searchText }) =>
        searchTermsOf(query).every((spellings) => spellings.some((piece) => searchText.includes(piece)));
      expect(createWordIndex(rows)(query, Selection.all(rows)).take()).toEqual(rows.filter(holdsAll));
    }),
    { numRuns: 300 },
  );
});
