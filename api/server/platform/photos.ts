import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { fileRoutes } from '@/api/contract/files';
import { routeUrl } from '@/api/contract/route';
import { HOUR_MS } from '@/utils/moscow-time';
import type { Clock } from './clock';
import type { Db } from './database';
import { found } from './errors';
import type { FileStore } from './files';
import type { Signer } from './signer';
import { photos } from './tables';

/** Stored photos. None of these may be called inside a transaction. */
export interface Photos {
  /** Keeps a JPEG from `toStoredJpeg` and gives its id. With no owner the photo is public. */
  store(jpeg: Uint8Array, ownerId: string | null): Promise<string>;
  read(id: string): Promise<Buffer>;
  /** Refuses with a 404 unless this user uploaded the photo. */
  requireOwned(id: string, ownerId: string): Promise<void>;
  /** A signed link to a private photo, for someone who may see it. */
  link(id: string): string;
  publicUrl(id: string): string;
  /** Refuses with a 404 unless the photo is public or the token is from its link. */
  requireVisible(id: string, token: string | undefined): Promise<{ isPublic: boolean }>;
  remove(id: string): Promise<void>;
  removeAllOf(ownerId: string): Promise<void>;
}

const NOT_FOUND = 'Фото не найдено';
const keyOf = (id: string): string => `photos/${id}.jpg`;

export function createPhotos(parts: { db: Db; files: FileStore; signer: Signer; clock: Clock }): Photos {
  const { db, files, signer, clock } = parts;

  async function remove(id: string): Promise<void> {
    await files.remove(keyOf(id));
    await db.delete(photos).where(eq(photos.id, id));
  }

  return {
    remove,
    async store(jpeg, ownerId) {
      const id = randomUUID();
      // The row comes first, so that erasure finds every file.
      await db.insert(photos).values({ id, ownerId, createdAt: clock.now() });
      await files.put(keyOf(id), jpeg);
      return id;
    },
    read: async (id) => found(await files.get(keyOf(id)), NOT_FOUND),
    async requireOwned(id, ownerId) {
      const [photo] = await db
        .select()
        .from(photos)
        .where(and(eq(photos.id, id), eq(photos.ownerId, ownerId)));
      found(photo, NOT_FOUND);
    },
    link: (id) =>
      routeUrl(fileRoutes.getPhoto, { params: { id }, query: { token: signer.sign('photo', id, HOUR_MS) } }),
    publicUrl: (id) => routeUrl(fileRoutes.getPhoto, { params: { id } }),
    async requireVisible(id, token) {
      const [photo] = await db.select().from(photos).where(eq(photos.id, id));
      const isPublic = photo?.ownerId === null;
      found(isPublic || signer.verify('photo', token) === id ? photo : null, NOT_FOUND);
      return { isPublic };
    },
    async removeAllOf(ownerId) {
      for (const { id } of await db.select().from(photos).where(eq(photos.ownerId, ownerId)))
        await remove(id);
    },
  };
}
