import { afterAll } from 'vitest';
import { startTestShop } from './shop';

/** One shop for a whole test file: `const shop = await shopForThisFile()`. */
export async function shopForThisFile(variables?: Parameters<typeof startTestShop>[0]) {
  const shop = await startTestShop(variables);
  afterAll(() => shop.close());
  return shop;
}
