import AsyncStorage from '@react-native-async-storage/async-storage';
import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { cartRoutes, type Cart, type CartLineView } from '@/api/contract/cart';
import type { Product } from '@/api/contract/products';
import { addedQty, findLine } from '@/utils/cart';
import type { ChuckRef } from '@/utils/fit/chuck';
import { sum } from '@/utils/money';
import { invalidate, queryClient, routeKey, useRouteQuery } from './queries';
import { call, useSession } from './session';

export interface Addition {
  product: Product;
  qty: number;
  chuck?: ChuckRef | null;
}

// The id stays until the lines have been summed into an account's cart, so a retry sums nothing twice.
const emptyGuestCart = (): { id: string | null; lines: CartLineView[] } => ({ id: null, lines: [] });
const useGuestCart = create(
  persist(emptyGuestCart, { name: 'guest-cart', version: 1, storage: createJSONStorage(() => AsyncStorage) }),
);

/** How many changes the server has yet to confirm. */
export const usePendingEdits = create<number>(() => 0);

const isGuest = (): boolean => useSession.getState().account === null;
const cartOf = (lines: CartLineView[]): Cart => ({
  lines,
  subtotalKopecks: sum(lines.map(({ product, qty }) => product.priceKopecks * qty)),
});

function withQty(
  lines: CartLineView[],
  { product, chuck = null }: Omit<Addition, 'qty'>,
  qtyFrom: (current: number) => number,
): CartLineView[] {
  const line = findLine(lines, { productId: product.id, chuck });
  const changed = {
    ...(line ?? { productId: product.id, product, chuck, chuckTitle: null }),
    qty: qtyFrom(line?.qty ?? 0),
  };
  return (line ? lines.map((other) => (other === line ? changed : other)) : [...lines, changed]).filter(
    ({ qty }) => qty > 0,
  );
}

let lastEdit: Promise<unknown> = Promise.resolve();

/** Shows the change at once, and sends changes one at a time so that they arrive in order. */
async function edit(
  change: (lines: CartLineView[]) => CartLineView[],
  send: () => Promise<Cart>,
): Promise<void> {
  if (isGuest())
    return void useGuestCart.setState(({ id, lines }) => ({ id: id ?? randomUUID(), lines: change(lines) }));
  const queryKey = routeKey(cartRoutes.getCart);
  const before = queryClient.getQueryData<Cart>(queryKey);
  usePendingEdits.setState((count) => count + 1, true);
  void queryClient.cancelQueries({ queryKey }, { revert: false });
  queryClient.setQueryData(queryKey, cartOf(change(before?.lines ?? [])));
  const sent = lastEdit.then(send, send);
  lastEdit = sent;
  try {
    const cart = await sent;
    if (lastEdit === sent) queryClient.setQueryData(queryKey, cart);
  } catch (error) {
    if (!isGuest()) queryClient.setQueryData(queryKey, before);
    void invalidate(cartRoutes.getCart);
    throw error;
  } finally {
    usePendingEdits.setState((count) => count - 1, true);
  }
}

export function addToCart(additions: Addition[], id = randomUUID()): Promise<void> {
  const lines = additions.map(({ product, qty, chuck }) => ({ productId: product.id, qty, chuck }));
  return edit(
    (current) => additions.reduce((all, one) => withQty(all, one, (qty) => addedQty(qty, one.qty)), current),
    () => call(cartRoutes.addLines, { body: { id, lines } }),
  );
}

export function setLineQty(line: CartLineView, qty: number): Promise<void> {
  return edit(
    (current) => withQty(current, line, () => qty),
    () =>
      call(cartRoutes.setLine, { params: { productId: line.productId }, body: { qty, chuck: line.chuck } }),
  );
}

useSession.subscribe(({ account }, { account: before }) => {
  if (before && !account) useGuestCart.setState(emptyGuestCart());
  const { id, lines } = useGuestCart.getState();
  // After a failure the lines stay on the device, and the next refresh of the session tries again.
  if (account && id && lines.length > 0)
    addToCart(lines, id).then(
      () => useGuestCart.setState(emptyGuestCart()),
      () => undefined,
    );
});

/** The account's cart, or a guest's own on this device. */
export function useCart(): Pick<UseQueryResult<Cart>, 'data' | 'error' | 'isFetching' | 'refetch'> {
  const isSignedIn = useSession(({ account }) => account !== null);
  const guestLines = useGuestCart(({ lines }) => lines);
  const { data, error, isFetching, refetch } = useRouteQuery(cartRoutes.getCart, {}, { offline: true });
  return { data: isSignedIn ? data : cartOf(guestLines), error, isFetching, refetch };
}
