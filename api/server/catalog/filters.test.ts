import { describe, expect, it } from 'vitest';
import { facetRoutes } from '@/api/contract/facets';
import { productRoutes } from '@/api/contract/products';
import { shopForThisFile } from '@/tests/support/shop-for-file';

const { guest } = await shopForThisFile();

describe('filter counts', () => {
  it.each([
    {},
    { type: 'screw', thread: 'M12' },
    { type: 'tnut' },
    { q: 'кулачки для в208', inStock: true },
  ] as const)('say how many products each choice gives, from %j', async (query) => {
    const choices = Object.entries(await guest.call(facetRoutes.countProducts, { query })).flatMap(
      ([name, values]) => values.map((one) => ({ name, ...one })),
    );
    expect(choices.length).toBeGreaterThan(5);
    for (const { name, value, count } of choices) {
      const { total } = await guest.call(productRoutes.listProducts, {
        query: { ...query, [name]: value, limit: 1 },
      });
      expect({ name, value, total }).toEqual({ name, value, total: count });
    }
  });
});
