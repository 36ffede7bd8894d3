import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { cartRoutes, type Cart } from '@/api/contract/cart';
import type { Product } from '@/api/contract/products';
import type { QtyChange } from '@/utils/cart';
import type { ChuckRef } from '@/utils/fit/chuck';
import { queryClient, routeKey } from './queries';
import { call, onSignOut, useSession } from './session';
import { isPassing, messageOf, useIsOnline } from './transport';

export interface LineChange extends QtyChange {
  product: Product;
  chuck?: ChuckRef | null;
}

/** The server applies an `id` once, so an edit whose reply was lost is simply sent again. */
export interface CartEdit {
  id: string;
  changes: LineChange[];
}

interface Queue {
  /** Null for a guest, whose whole cart is one edit that waits for a sign-in. */
  ownerId: string | null;
  edits: CartEdit[];
  /** What was not saved and why, until the buyer has read it. */
  notices: string[];
}

const STORAGE_KEY = 'cart-queue';
const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 30_000;

const emptyQueue = (): Queue => ({ ownerId: null, edits: [], notices: [] });

export const useCartQueue = create(
  persist(emptyQueue, { name: STORAGE_KEY, version: 1, storage: createJSONStorage(() => AsyncStorage) }),
);

/** Later edits of a product that lost a conflict were made on top of the losing one, and go with it. */
function settle(edit: CartEdit, notices: string[], lostIds: string[] = []): void {
  const stands = ({ product, seenQty }: LineChange): boolean =>
    seenQty === undefined || !lostIds.includes(product.id);
  useCartQueue.setState((queue) => ({
    notices: [...new Set([...queue.notices, ...notices])],
    edits: queue.edits
      .filter(({ id }) => id !== edit.id)
      .map(({ id, changes }) => ({ id, changes: changes.filter(stands) }))
      .filter(({ changes }) => changes.length > 0),
  }));
}

function conflictNotice({ product }: LineChange, { lines }: Cart): string {
  const qty = lines.find(({ productId }) => productId === product.id)?.qty;
  const outcome = qty ? `Оставили количество оттуда: ${qty}` : 'Там товар убрали из корзины';
  return `${product.sku} уже изменили на сайте или другом устройстве. ${outcome}.`;
}

/** False when the edit has to be sent again. */
async function sendEdit(edit: CartEdit): Promise<boolean> {
  const queryKey = routeKey(cartRoutes.getCart);
  const lines = edit.changes.map(({ product, ...change }) => ({ ...change, productId: product.id }));
  const isWaiting = (): boolean => useCartQueue.getState().edits.some(({ id }) => id === edit.id);
  // A reading that began before this edit must not land after it.
  void queryClient.cancelQueries({ queryKey });
  try {
    const { conflicts, ...cart } = await call(cartRoutes.addLines, { body: { id: edit.id, lines } });
    queryClient.setQueryData(queryKey, cart);
    const lost = edit.changes.filter(({ product }) => conflicts.includes(product.id));
    settle(
      edit,
      lost.map((change) => conflictNotice(change, cart)),
      conflicts,
    );
  } catch (error) {
    // A sign-out has emptied the queue.
    if (!isWaiting()) return true;
    if (isPassing(error)) return false;
    const articles = edit.changes.map(({ product }) => product.sku).join(', ');
    settle(edit, [`Не сохранилось: ${articles}. ${messageOf(error)}`]);
    void queryClient.invalidateQueries({ queryKey });
  }
  return true;
}

let isSending = false;
let failures = 0;
let retry: ReturnType<typeof setTimeout> | undefined;

/** Sends the edits one at a time, in order. */
async function drain(): Promise<void> {
  const { account } = useSession.getState();
  const { ownerId, edits } = useCartQueue.getState();
  if (isSending || !account || !edits[0]) return;
  if (ownerId !== account.id)
    return void useCartQueue.setState(ownerId ? emptyQueue() : { ownerId: account.id });
  if (!useIsOnline.getState()) return;

  clearTimeout(retry);
  isSending = true;
  const isSettled = await sendEdit(edits[0]);
  isSending = false;
  failures = isSettled ? 0 : failures + 1;
  if (isSettled) return drain();
  retry = setTimeout(drain, Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** (failures - 1)));
}

for (const store of [useCartQueue, useSession, useIsOnline]) store.subscribe(() => void drain());

onSignOut(() => {
  clearTimeout(retry);
  useCartQueue.setState(emptyQueue());
});

// A browser's tabs share the stored queue, so each takes in the others' edits before it writes its own.
if (Platform.OS === 'web')
  addEventListener('storage', ({ key }) => key === STORAGE_KEY && void useCartQueue.persist.rehydrate());
