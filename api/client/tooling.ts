import type { UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';
import { isJaw, productRoutes } from '@/api/contract/products';
import { toolingRoutes, type SavedChuck } from '@/api/contract/tooling';
import { MAX_CART_LINES } from '@/utils/cart';
import { chuckKey } from '@/utils/fit/chuck';
import { addToCart, type Addition } from './cart';
import { useRouteQuery } from './queries';
import { call, onSignOut } from './session';

export function useSavedChucks(): UseQueryResult<{ items: SavedChuck[] }> {
  return useRouteQuery(toolingRoutes.listChucks, {}, { offline: true });
}

interface Reorder {
  title: string;
  soldOutCount: number;
  undo: Addition[];
}

/** The latest reorder, for as long as the cart offers to take it back. */
export const useLastReorder = create<Reorder | null>(() => null);

export const forgetReorder = (): void => useLastReorder.setState(null, true);
onSignOut(forgetReorder);

/** Adds one set of each jaw in stock that fits. False when there is none. */
export async function reorder({ chuck, title }: SavedChuck): Promise<boolean> {
  if (!chuckKey(chuck)) return false;
  const { items } = await call(productRoutes.listProducts, { query: { ...chuck, limit: 1000 } });
  const jaws = items.filter(isJaw);
  const inStock = jaws.filter(({ stockQty }) => stockQty > 0);
  if (inStock.length === 0) return false;
  const undo = addToCart(inStock.slice(0, MAX_CART_LINES).map((product) => ({ product, qty: 1, chuck })));
  useLastReorder.setState({ title, undo, soldOutCount: jaws.length - inStock.length }, true);
  return true;
}
