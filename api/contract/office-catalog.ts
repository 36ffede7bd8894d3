import { z } from 'zod';
import { SERRATIONS } from '@/utils/fit/mounting';
import { done, id, idParams, kopecks, listOf, pageOf, pageQuery, requiredText } from './common';
import { material, productType, subtype } from './products';
import { route } from './route';

export const MAX_PRODUCT_PHOTOS = 8;

const within = (min: number, max: number): string => `Нужно число от ${min} до ${max}`;
const whole = (min: number, max: number): z.ZodInt =>
  z.int(`Нужно целое число от ${min} до ${max}`).min(min, within(min, max)).max(max, within(min, max));
const requiredMm = z.number(within(1, 5000)).min(1, within(1, 5000)).max(5000, within(1, 5000));
const mm = requiredMm.nullable();
const serration = z.enum(SERRATIONS).nullable();
const bolt = z
  .string()
  .regex(/^M[1-9]\d?$/, 'Нужна резьба вида M12')
  .nullable();

/** Everything that a manager sets on a product. Null is a blank, which never matches a chuck. */
export const productValues = z.object({
  sku: requiredText(64),
  name: requiredText(300),
  type: productType,
  subtype: subtype.nullable(),
  material,
  priceKopecks: kopecks.min(1, 'Цена должна быть больше нуля').max(1e10, 'Цена не больше 100 000 000 ₽'),
  /** What lies in the warehouse, with the goods that open orders hold. */
  onHand: whole(0, 10_000_000),
  weightG: whole(1, 2_000_000),
  piecesPerSet: whole(1, 1000),
  barcodes: z.array(requiredText(64)).max(20, 'Не больше 20 кодов'),
  isWithdrawn: z.boolean(),
  chuckInch: whole(1, 100).nullable(),
  diameterMm: mm,
  serration,
  slotMm: mm,
  bolt,
  spacingMm: mm,
  slotFamily: requiredText(150).nullable(),
  listedModelIds: z.array(id).max(200),
  lengthMm: mm,
  widthMm: mm,
  heightMm: mm,
  counterboreMm: mm,
  floorMm: mm,
  screwLengthMm: mm,
  headMm: mm,
  keyMm: mm,
  pinMm: mm,
  boreMinMm: mm,
  boreMaxMm: mm,
  chuckMinMm: mm,
  chuckMaxMm: mm,
  jawCount: whole(2, 8).nullable(),
  holes: whole(1, 2).nullable(),
});
export type ProductValues = z.infer<typeof productValues>;

export const officeProduct = productValues.extend({
  id,
  reserved: z.int(),
  photos: z.array(z.object({ id, url: z.string() })),
});
export type OfficeProduct = z.infer<typeof officeProduct>;

export const modelValues = z.object({
  brand: requiredText(60),
  model: requiredText(80),
  aliases: z.array(requiredText(80)).max(30),
  diameterMm: requiredMm,
  bodyDiameterMm: mm,
  jawCount: whole(2, 8).nullable(),
  mountKind: z.enum(['serrated', 'tongue_groove', 'solid']).nullable(),
  serration,
  slotMm: mm,
  bolt,
  spacingMm: mm,
  /** Another model's family, or null for one of its own. */
  slotFamily: requiredText(150).nullable(),
  maxRpm: whole(1, 50_000).nullable(),
  torqueNm: z.number().min(1, within(1, 2000)).max(2000, within(1, 2000)).nullable(),
  torqueSource: requiredText(200).nullable(),
  isConfirmed: z.boolean(),
});
export type ModelValues = z.infer<typeof modelValues>;

export const officeModel = modelValues.extend({ id });
export type OfficeModel = z.infer<typeof officeModel>;

const office = { access: 'manager' } as const;
const onProduct = { ...office, params: idParams, response: officeProduct } as const;

export const officeCatalogRoutes = {
  listProducts: route({
    ...office,
    method: 'GET',
    path: '/office/products',
    summary: 'Products by name, article or barcode, withdrawn ones too',
    query: pageQuery.extend({ q: z.string().trim().max(200).default('') }),
    response: pageOf(officeProduct),
  }),
  getProduct: route({ ...onProduct, method: 'GET', path: '/office/products/:id', summary: 'Any product' }),
  addProduct: route({
    ...office,
    method: 'POST',
    path: '/office/products',
    summary: 'Add a product. It needs an article, name, type, material, price, mass and pieces per set',
    body: productValues.partial(),
    response: officeProduct,
  }),
  changeProduct: route({
    ...onProduct,
    method: 'PUT',
    path: '/office/products/:id',
    summary: 'Change the fields that are given, and keep the rest',
    body: productValues.partial(),
  }),
  addPhoto: route({
    ...onProduct,
    method: 'POST',
    path: '/office/products/:id/photos',
    summary: 'Add a public photo to a product',
    upload: 'photo',
  }),
  removePhoto: route({
    ...office,
    method: 'DELETE',
    path: '/office/products/:id/photos/:photoId',
    summary: 'Delete a product’s photo',
    params: idParams.extend({ photoId: id }),
    response: done,
  }),
  listModels: route({
    ...office,
    method: 'GET',
    path: '/office/chuck-models',
    summary: 'The whole chuck register',
    response: listOf(officeModel),
  }),
  addModel: route({
    ...office,
    method: 'POST',
    path: '/office/chuck-models',
    summary: 'Add a chuck model. Scans and search know it at once',
    body: modelValues,
    response: officeModel,
  }),
  changeModel: route({
    ...office,
    method: 'PUT',
    path: '/office/chuck-models/:id',
    summary: 'Correct or confirm a chuck model',
    params: idParams,
    body: modelValues,
    response: officeModel,
  }),
};
