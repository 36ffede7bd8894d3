import { eq, ne } from 'drizzle-orm';
import { PRODUCT_FIELDS } from '@/api/contract/catalog-fields';
import { DONE } from '@/api/contract/common';
import { ApiError } from '@/api/contract/errors';
import {
  MAX_PRODUCT_PHOTOS,
  officeCatalogRoutes as routes,
  type OfficeProduct,
  type ProductValues,
} from '@/api/contract/office-catalog';
import { products, type ProductRow } from '../catalog/tables';
import type { Fitment } from '../fitment';
import { recordChange, type Manager } from '../platform/changes';
import type { Db } from '../platform/database';
import { found } from '../platform/errors';
import { openPhoto, toStoredJpeg } from '../platform/photo-decoding';
import type { Platform } from '../platform/platform';
import { clashesAmong, productFaults, type Faults } from './rules';
import { BLANK_PRODUCT, differingKeys, storedCodes, valuesOf, type ProductKey } from './values';
import { editCatalog, writeEdits } from './writing';

async function requireProduct(db: Db, id: string): Promise<ProductRow> {
  return found((await db.select().from(products).where(eq(products.id, id)))[0], 'Товар не найден');
}

async function clashesOf(tx: Db, id: string, values: ProductValues): Promise<Faults> {
  const { sku, barcodes } = products;
  const others = await tx.select({ sku, barcodes }).from(products).where(ne(products.id, id));
  return clashesAmong([...others, values])(values);
}

function refuseFaults(fields: Faults): void {
  const [[key, fault] = []] = Object.entries(fields) as [ProductKey, string][];
  if (key) throw new ApiError('invalid_input', `${PRODUCT_FIELDS[key].title}. ${fault}`, { fields });
}

export function serveProductEditing({ http, db, photos }: Platform, fitment: Fitment): void {
  const present = (row: ProductRow): OfficeProduct => ({
    ...valuesOf(row),
    id: row.id,
    reserved: row.reserved,
    photos: row.photoIds.map((id) => ({ id, url: photos.publicUrl(id) })),
  });

  async function save(
    known: string | null,
    given: Partial<ProductValues>,
    by: Manager,
  ): Promise<OfficeProduct> {
    const register = await fitment.register();
    return editCatalog(db, async (tx) => {
      const id = known ?? crypto.randomUUID();
      const before = known ? valuesOf(await requireProduct(tx, id)) : null;
      const after = { ...(before ?? BLANK_PRODUCT), ...given };
      after.barcodes = storedCodes(after.barcodes);
      refuseFaults(productFaults(after, register));
      const changed = differingKeys(before ?? BLANK_PRODUCT, after);
      if (changed.includes('sku') || changed.includes('barcodes'))
        refuseFaults(await clashesOf(tx, id, after));
      if (changed.length > 0) await writeEdits(tx, [{ id, before, after }], by, register);
      return present(await requireProduct(tx, id));
    });
  }

  function changePhotos(
    id: string,
    by: Manager,
    what: string,
    edit: (ids: string[]) => string[],
  ): Promise<ProductRow> {
    return editCatalog(db, async (tx) => {
      const row = await requireProduct(tx, id);
      const photoIds = edit(row.photoIds);
      await tx.update(products).set({ photoIds }).where(eq(products.id, id));
      await recordChange(tx, by, `product:${id}`, `${row.sku}. ${what}`);
      return { ...row, photoIds };
    });
  }

  http.handle(routes.listProducts, async ({ query: { q, limit, offset } }) => {
    const { filters } = (await fitment.shelf()).catalog;
    const matching = filters.select({ q }, filters.all);
    return { items: matching.take(limit, offset).map(present), total: matching.count() };
  });
  http.handle(routes.getProduct, async ({ params }) => present(await requireProduct(db, params.id)));
  http.handle(routes.addProduct, ({ body, user }) => save(null, body, user));
  http.handle(routes.changeProduct, ({ params, body, user }) => save(params.id, body, user));

  http.handle(routes.addPhoto, async ({ params, file, user }) => {
    const photoId = await photos.store(await toStoredJpeg(await openPhoto(file.bytes)), null);
    const withPhoto = (ids: string[]): string[] => {
      if (ids.length < MAX_PRODUCT_PHOTOS) return [...ids, photoId];
      throw new ApiError('conflict', `У товара может быть до ${MAX_PRODUCT_PHOTOS} фото. Удалите лишнее`);
    };
    return changePhotos(params.id, user, 'Добавлено фото', withPhoto).then(
      present,
      async (error: unknown) => {
        if (error instanceof ApiError) await photos.remove(photoId);
        throw error;
      },
    );
  });

  http.handle(routes.removePhoto, async ({ params: { id, photoId }, user }) => {
    await changePhotos(id, user, 'Удалено фото', (ids) => {
      found(ids.includes(photoId) ? photoId : null, 'Фото не найдено');
      return ids.filter((one) => one !== photoId);
    });
    await photos.remove(photoId);
    return DONE;
  });
}
