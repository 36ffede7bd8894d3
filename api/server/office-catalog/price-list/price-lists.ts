import { MAX_UPLOAD_BYTES } from '@/api/contract/common';
import { ApiError } from '@/api/contract/errors';
import { MAX_PRICE_LIST_ROWS, type PriceListReport } from '@/api/contract/price-lists';
import { products } from '../../catalog/tables';
import type { Fitment } from '../../fitment';
import type { Manager } from '../../platform/changes';
import type { Db } from '../../platform/database';
import type { Platform } from '../../platform/platform';
import { createWorkerPool } from '../../platform/worker-pool';
import { valuesOf, withModelNames } from '../values';
import { editCatalog, writeEdits } from '../writing';
import { planImport, type Stocked } from './plan';
import type { readPriceList } from './rows';

export interface PriceLists {
  /** Changes nothing unless a manager applies it and every row is sound. */
  import(bytes: Uint8Array, appliedBy: Manager | null): Promise<PriceListReport>;
  export(): Promise<Uint8Array>;
}

async function readCatalog(db: Db): Promise<Stocked[]> {
  const rows = await db.select().from(products).orderBy(products.position);
  return rows.map((row) => ({ id: row.id, values: valuesOf(row) }));
}

export function createPriceLists(platform: Platform, fitment: Fitment): PriceLists {
  const { db } = platform;
  const inWorker = createWorkerPool(platform, 'office-catalog/price-list/spreadsheet');

  return {
    async import(bytes, appliedBy) {
      if (bytes.length > MAX_UPLOAD_BYTES)
        throw new ApiError('too_large', 'Файл больше 20 МБ. Разделите его на части');
      const list = await inWorker<ReturnType<typeof readPriceList>>(bytes, 'read');
      if (list === 'too long') {
        throw new ApiError(
          'too_large',
          `В файле больше ${MAX_PRICE_LIST_ROWS.toLocaleString('ru')} строк. Разделите его на части`,
        );
      }
      const register = await fitment.register();
      if (!appliedBy)
        return { ...planImport(list, await readCatalog(db), register).report, isApplied: false };
      return editCatalog(db, async (tx) => {
        const { edits, report } = planImport(list, await readCatalog(tx), register);
        const isApplied = report.errors.length === 0;
        if (isApplied) await writeEdits(tx, edits, appliedBy, register);
        return { ...report, isApplied };
      });
    },
    async export() {
      const register = await fitment.register();
      const catalog = await readCatalog(db);
      return inWorker(
        catalog.map(({ values }) => withModelNames(values, register)),
        'write',
      );
    },
  };
}
