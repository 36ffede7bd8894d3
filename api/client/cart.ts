import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { cartRoutes, type Cart, type CartLineView } from '@/api/contract/cart';
import { addedQty, changedQty, findLine } from '@/utils/cart';
import { sum } from '@/utils/money';
import { useCartQueue, type CartEdit, type LineChange } from './cart-queue';
import { queryClient, routeKey, useRouteQuery } from './queries';
import { useSession } from './session';
import { useIsOnline } from './transport';

export type Addition = Omit<LineChange, 'seenQty'>;

function withChange(lines: CartLineView[], change: LineChange): CartLineView[] {
  const { product, chuck = null } = change;
  const line = findLine(lines, { productId: product.id, chuck });
  const qty = changedQty(line?.qty ?? 0, change);
  if (qty === null) return lines;
  const changed = { ...(line ?? { productId: product.id, product, chuck, chuckTitle: null }), qty };
  return (line ? lines.map((other) => (other === line ? changed : other)) : [...lines, changed]).filter(
    (one) => one.qty > 0,
  );
}

/** The server's last word, with the edits that it has yet to hear. */
function linesOf(saved: Cart | undefined, edits: CartEdit[]): CartLineView[] {
  return edits.flatMap(({ changes }) => changes).reduce(withChange, saved?.lines ?? []);
}

const savedCart = (): Cart | undefined => queryClient.getQueryData(routeKey(cartRoutes.getCart));
const shownLines = (): CartLineView[] => linesOf(savedCart(), useCartQueue.getState().edits);

function shownQty({ product, chuck }: Addition): number {
  return findLine(shownLines(), { productId: product.id, chuck })?.qty ?? 0;
}

function enqueue(changes: LineChange[]): void {
  const { account } = useSession.getState();
  const edit = { id: randomUUID(), changes };
  useCartQueue.setState(({ edits }) => {
    if (account) return { ownerId: account.id, edits: [...edits, edit] };
    const lines = linesOf(undefined, [...edits, edit]);
    const whole = { id: edit.id, changes: lines.map(({ product, qty, chuck }) => ({ product, qty, chuck })) };
    return { ownerId: null, edits: lines.length > 0 ? [whole] : [] };
  });
}

/** Shows the additions at once, and queues them for the server. Gives the additions that would undo them. */
export function addToCart(additions: Addition[]): Addition[] {
  // One made with no connection may arrive days later, and then must not pile onto a line changed since.
  const isGuarded = !useIsOnline.getState() && savedCart() !== undefined;
  const seen = additions.map((addition) => ({ ...addition, seenQty: shownQty(addition) }));
  enqueue(isGuarded ? seen : additions);
  return seen.map(({ seenQty, ...one }) => ({ ...one, qty: seenQty - addedQty(seenQty, one.qty) }));
}

export function setLineQty({ product, chuck }: CartLineView, qty: number): void {
  const seenQty = shownQty({ product, chuck, qty });
  if (qty !== seenQty) enqueue([{ product, chuck, seenQty, qty: qty - seenQty }]);
}

/** How many changes the server has yet to confirm. */
export function usePendingEdits(productId?: string): number {
  const touches = ({ product }: LineChange): boolean => !productId || product.id === productId;
  return useCartQueue(({ ownerId, edits }) =>
    ownerId ? edits.filter(({ changes }) => changes.some(touches)).length : 0,
  );
}

export function useCartNotices(): { notices: string[]; dismiss(): void } {
  return {
    notices: useCartQueue(({ notices }) => notices),
    dismiss: () => useCartQueue.setState({ notices: [] }),
  };
}

/** The account's cart, or a guest's own on this device. */
export function useCart(): Pick<UseQueryResult<Cart>, 'data' | 'error' | 'isFetching' | 'refetch'> {
  const isGuest = useSession(({ account }) => account === null);
  const edits = useCartQueue((queue) => queue.edits);
  // A reading between an edit's arrival and its reply would count that edit twice.
  const options = { offline: true, enabled: edits.length === 0 };
  const { data: saved, error, isFetching, refetch } = useRouteQuery(cartRoutes.getCart, {}, options);
  const data = useMemo(() => {
    if (!isGuest && edits.length === 0) return saved;
    const lines = linesOf(saved, edits);
    return { lines, subtotalKopecks: sum(lines.map(({ product, qty }) => product.priceKopecks * qty)) };
  }, [isGuest, saved, edits]);
  return { data, error, isFetching, refetch };
}
