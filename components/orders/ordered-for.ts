import type { OrderLine } from '@/api/contract/orders';
import { chuckKey, type ChuckRef } from '@/utils/fit/chuck';

// More would not fit in an address.
const MAX_IDS = 50;

/** The ids of what an order holds for one chuck, as one parameter of an address. */
export function orderedFor(chuck: ChuckRef | null, lines: OrderLine[]): string {
  const own = lines.filter((line) => chuckKey(line.chuck) === chuckKey(chuck));
  return own
    .slice(0, MAX_IDS)
    .map(({ productId }) => productId)
    .join();
}
