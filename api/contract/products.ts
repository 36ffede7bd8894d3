import { z } from 'zod';
import { chuckRef, mounting } from './chucks';
import { id, idParams, kopecks, pageOf, pageQuery, queryFlag } from './common';
import { route } from './route';

export const JAW_TYPES = ['soft', 'hardened', 'aluminium', 'aluminium_sector', 'steel_sector'] as const;
export const productType = z.enum([...JAW_TYPES, 'tnut', 'screw', 'boring_fixture']);
export type ProductType = z.infer<typeof productType>;

export function isJaw({ type }: { type: ProductType }): boolean {
  return (JAW_TYPES as readonly string[]).includes(type);
}

export const subtype = z.enum(['basic', 'tall_h38', 'tall_h60', 'tall_h80', 'pin', 'wide', 'extended']);
export type Subtype = z.infer<typeof subtype>;
export const material = z.enum(['steel', 'hardened_steel', 'aluminium']);
export type Material = z.infer<typeof material>;
const pitch = z.enum(['P60', 'P90']);

/** `none`: the product is not known to fit the given chuck. */
export const fit = z.enum(['confirmed', 'check', 'none']);

/** What drawings and the accessory rules need, in millimetres. Each kind of product has its own few. */
export const sizes = z
  .object({
    lengthMm: z.number(),
    widthMm: z.number(),
    heightMm: z.number(),
    counterboreMm: z.number(),
    /** The metal under a screw's head, down to the nut. */
    floorMm: z.number(),
    /** The screws of a tongue-and-groove jaw, which takes no nut. */
    screwLengthMm: z.number(),
    headMm: z.number(),
    keyMm: z.number(),
    pinMm: z.number(),
    boreMinMm: z.number(),
    boreMaxMm: z.number(),
    chuckMinMm: z.number(),
    chuckMaxMm: z.number(),
    /** Of a boring fixture's chuck. */
    jawCount: z.int(),
    /** A single T-nut has one, and a double two. */
    holes: z.int(),
  })
  .partial();
export type Sizes = z.infer<typeof sizes>;

export const product = z.object({
  id,
  sku: z.string(),
  barcode: z.string().nullable(),
  name: z.string(),
  type: productType,
  subtype: subtype.nullable(),
  pitch: pitch.nullable(),
  material,
  chuckInch: z.int().nullable(),
  diameterMm: z.number().nullable(),
  /** Of `piecesPerSet` pieces, as is `weightG`. */
  priceKopecks: kopecks,
  /** On hand, less what orders have reserved. Zero when withdrawn. */
  stockQty: z.int(),
  weightG: z.int(),
  piecesPerSet: z.int(),
  /** A jaw's, or the one that a T-nut serves. */
  mounting: mounting.nullable(),
  thread: z.string().nullable(),
  sizes,
  compatibleModels: z.array(z.string()),
  photos: z.array(z.string()),
  /** Present when the request names a chuck. */
  fit: fit.optional(),
});
export type Product = z.infer<typeof product>;

/** «компл», «упак» or «шт», as an invoice abbreviates them. */
export function unitOf(item: Pick<Product, 'type' | 'piecesPerSet'>): string {
  if (item.piecesPerSet === 1) return 'шт';
  return item.type === 'screw' ? 'упак' : 'компл';
}

const millimetres = z.coerce.number<number>().positive().max(5000);

export const productFilters = z
  .object({
    q: z.string().trim().max(200),
    type: productType,
    subtype,
    pitch,
    chuckInch: z.coerce.number<number>().int().min(1).max(100),
    material,
    inStock: queryFlag,
    thread: z.string().max(8),
    lengthMm: millimetres,
    tongueMm: millimetres,
    pinMm: millimetres,
  })
  .partial();
export type ProductFilters = z.infer<typeof productFilters>;

export const kit = z.object({
  lines: z.array(z.object({ product, qty: z.int(), why: z.string(), isOptional: z.boolean() })),
  missing: z.array(z.object({ type: productType, reason: z.string() })),
});
export type Kit = z.infer<typeof kit>;

export const productRoutes = {
  listProducts: route({
    method: 'GET',
    path: '/products',
    summary: 'The catalog. With a chuck, only what fits it',
    access: 'public',
    query: productFilters.extend(chuckRef.shape).extend(pageQuery.shape),
    response: pageOf(product),
  }),
  getProduct: route({
    method: 'GET',
    path: '/products/:id',
    summary: 'A product, and how it fits a chuck when one is given',
    access: 'public',
    params: idParams,
    query: chuckRef,
    response: product,
  }),
  getKit: route({
    method: 'GET',
    path: '/kits',
    summary: 'The nuts, screws and optional boring fixture for one set of this jaw on this chuck',
    access: 'public',
    query: chuckRef.extend({ jawId: id }),
    response: kit,
  }),
};
