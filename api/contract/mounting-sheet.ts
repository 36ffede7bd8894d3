import { z } from 'zod';
import { product, productRoutes } from './products';
import { route } from './route';

const query = productRoutes.getKit.query.extend({
  /** The ids of the products that were ordered with the jaw, joined by commas. */
  ordered: z.string().max(2000).optional(),
});
const ofKit = { method: 'GET', access: 'public', query } as const;

export const mountingSheetRoutes = {
  getFacts: route({
    ...ofKit,
    path: '/mounting-sheet',
    summary: 'What the mounting sheet of this jaw on this chuck is composed from',
    response: z.object({
      chuckTitle: z.string(),
      jaw: product,
      standardJaw: product.optional(),
      nut: product.optional(),
      screw: product.optional(),
      torque: z.object({ nm: z.number(), source: z.string() }).optional(),
      gaps: z.array(z.string()),
    }),
  }),
  getPdf: route({
    ...ofKit,
    path: '/mounting-sheet/pdf',
    summary: 'The mounting sheet, to print',
    response: 'file',
  }),
};
