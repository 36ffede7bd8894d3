import { z } from 'zod';
import { product, productRoutes } from './products';
import { route } from './route';

const ofKit = { method: 'GET', access: 'public', query: productRoutes.getKit.query } as const;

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
