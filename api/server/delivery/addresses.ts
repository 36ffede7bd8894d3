import { and, desc, eq } from 'drizzle-orm';
import { DONE } from '@/api/contract/common';
import { deliveryRoutes, placeTitle, type SavedAddress } from '@/api/contract/delivery';
import type { Db } from '../platform/database';
import type { Platform } from '../platform/platform';
import { foldName } from './places';
import { savedAddresses } from './tables';

const SHOWN_ADDRESSES = 8;

export async function saveAddress(
  tx: Db,
  userId: string,
  { place, address, recipient }: Omit<SavedAddress, 'id'>,
  usedAt: Date,
): Promise<void> {
  const key = foldName(`${placeTitle(place)}|${address?.line ?? ''}`);
  const set = { place, address, recipient, usedAt };
  await tx
    .insert(savedAddresses)
    .values({ userId, key, ...set })
    .onConflictDoUpdate({ target: [savedAddresses.userId, savedAddresses.key], set });
}

export function listAddresses(db: Db, userId: string): Promise<SavedAddress[]> {
  return db
    .select()
    .from(savedAddresses)
    .where(eq(savedAddresses.userId, userId))
    .orderBy(desc(savedAddresses.usedAt))
    .limit(SHOWN_ADDRESSES);
}

export function serveAddresses({ http, db }: Platform): void {
  http.handle(deliveryRoutes.forgetAddress, async ({ user, params }) => {
    await db
      .delete(savedAddresses)
      .where(and(eq(savedAddresses.id, params.id), eq(savedAddresses.userId, user.id)));
    return DONE;
  });
}
