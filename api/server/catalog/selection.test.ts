import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Selection } from './selection';

it('selects, counts and pages as a plain filter does', () => {
  const item = fc.record({ isKept: fc.boolean(), kind: fc.option(fc.nat(3)) });
  const items = fc.array(item, { maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(items, fc.nat(40), fc.nat(60), (all, limit, offset) => {
      const kept = Selection.all(all).filter(({ isKept }) => isKept);
      const byKind = Selection.byValue(all, ({ kind }) => kind);
      expect(kept.take()).toEqual(all.filter(({ isKept }) => isKept));
      expect(new Set(byKind.keys())).toEqual(new Set(all.flatMap(({ kind }) => kind ?? [])));
      for (const [kind, ofKind] of byKind) {
        const expected = all.filter((one) => one.isKept && one.kind === kind);
        expect([kept.count(ofKind), kept.and(ofKind).count()]).toEqual([expected.length, expected.length]);
        const places = (some) => some.map((one) => all.indexOf(one));
        expect(places(kept.and(ofKind).take(limit, offset))).toEqual(
          places(expected.slice(offset, offset + limit)),
        );
      }
    }),
  );
});
