import { z } from 'zod';
import { queryFlag } from './common';
import { route } from './route';

export const MAX_PRICE_LIST_ROWS = 100_000;

/** `row` counts as a spreadsheet does, from 1. */
const rowMessage = z.object({ row: z.int(), message: z.string() });
export type RowMessage = z.infer<typeof rowMessage>;

export const priceListReport = z.object({
  /** Every product row that was read, known or not. Null stands for a column that the file lacks. */
  rows: z.array(
    z.object({ sku: z.string(), priceKopecks: z.int().nullable(), stockQty: z.number().nullable() }),
  ),
  /** While there is one, nothing is applied. */
  errors: z.array(rowMessage),
  /** Rows that are passed over: articles that the catalog lacks, in a list that cannot create them. */
  skipped: z.array(rowMessage),
  /** The first changes, of `changed` and `created`. */
  changes: z.array(rowMessage),
  changed: z.int(),
  created: z.int(),
  /** Products that the file does not name. They stay as they are. */
  unmentioned: z.int(),
  columns: z.object({ read: z.array(z.string()), ignored: z.array(z.string()) }),
  isApplied: z.boolean(),
});
export type PriceListReport = z.infer<typeof priceListReport>;

const upload = { method: 'POST', upload: 'file', response: priceListReport } as const;

export const priceListRoutes = {
  importPriceList: route({
    ...upload,
    path: '/office/price-lists',
    summary:
      'Read an XLSX, XLS or CSV price list against the catalog. With `apply`, take all of it or nothing',
    access: 'manager',
    query: z.object({ apply: queryFlag.default(false) }),
  }),
  linkExport: route({
    method: 'POST',
    path: '/office/price-list-links',
    summary: 'A signed link to the whole catalog as XLSX, good for a minute',
    access: 'manager',
    response: z.object({ url: z.string() }),
  }),
  getExport: route({
    method: 'GET',
    path: '/price-list.xlsx',
    summary: 'The whole catalog, by its signed link',
    access: 'public',
    query: z.object({ token: z.string().max(1000).optional() }),
    response: 'file',
  }),
};

export const previewInDemo = route({
  ...upload,
  path: '/demo/price-lists',
  summary: 'Demo only: the dry run of `jaw-shop import` while the demo holds its database',
  access: 'public',
});
