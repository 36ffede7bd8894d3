import { codeRoutes } from '@/api/contract/codes';
import { ApiError } from '@/api/contract/errors';
import { canonicalCode } from '@/utils/codes';
import type { Catalog } from '../catalog';
import type { ProductRow } from '../catalog/tables';
import { found } from '../platform/errors';
import type { Platform } from '../platform/platform';
import type { Shelves } from './shelf';

function indexByCode({ onSale }: Catalog): Map<string, ProductRow[]> {
  const index = new Map<string, ProductRow[]>();
  for (const row of onSale) {
    for (const code of new Set([row.sku, ...row.barcodes].map(canonicalCode)))
      index.set(code, (index.get(code) ?? []).concat(row));
  }
  return index;
}

export function serveCodes({ http }: Platform, shelves: Shelves): void {
  const indexes = new WeakMap<Catalog, ReturnType<typeof indexByCode>>();

  http.handle(codeRoutes.findByCode, async ({ query }) => {
    const { catalog, present } = await shelves.shelf();
    const index = indexes.get(catalog) ?? indexByCode(catalog);
    indexes.set(catalog, index);
    const code = canonicalCode(query.code);
    const rows = index.get(code) ?? [];
    // A barcode outranks an article, and an article as written outranks its look-alikes.
    const [row, rival] =
      [
        rows.filter(({ barcodes }) => barcodes.map(canonicalCode).includes(code)),
        rows.filter(({ sku }) => sku === query.code),
      ].find((matches) => matches.length > 0) ?? rows;
    if (rival)
      throw new ApiError('conflict', 'Этот код есть у нескольких товаров. Выберите нужный в каталоге');
    return present(found(row, 'Не найдено: товара с таким кодом нет'));
  });
}
