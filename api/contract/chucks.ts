import { z } from 'zod';
import { FIT_KEYS, SERRATIONS } from '@/utils/fit/mounting';
import { id, listOf } from './common';
import { route } from './route';

const millimetres = z.coerce.number<number | string>().positive().max(5000);

/** The same fields name a chuck in a body, in a query string and in a screen's address. */
export const chuckRef = z
  .object({
    chuckModelId: id,
    serration: z.enum(SERRATIONS),
    slotMm: millimetres,
    bolt: z.string().regex(/^M\d{1,2}$/),
    spacingMm: millimetres,
    jawCount: z.coerce.number<number | string>().int().min(2).max(8),
    diameterMm: millimetres,
  })
  .partial();

export const mounting = z.object({
  serration: z.enum(SERRATIONS).nullable(),
  slotMm: z.number().nullable(),
  bolt: z.string().nullable(),
  spacingMm: z.number().nullable(),
});

export const fitFacts = mounting.extend({ jawCount: z.int().nullable(), diameterMm: z.number().nullable() });

export const chuckModel = fitFacts.extend({
  id,
  brand: z.string(),
  model: z.string(),
  diameterMm: z.number(),
  bodyDiameterMm: z.number().nullable(),
  /** `source` was read in a public source, `partial` in part, `recalled` not at all. A manager entered `shop`. */
  evidence: z.enum(['source', 'partial', 'recalled', 'shop']),
  isConfirmed: z.boolean(),
});
export type ChuckModel = z.infer<typeof chuckModel>;

export const chuckFacts = fitFacts.extend({
  title: z.string(),
  /** For a chuck with blanks: the shop's mountings that agree with what is known. */
  options: z.array(fitFacts),
  /** The blanks that tell those mountings apart. */
  ask: z.array(z.enum(FIT_KEYS)),
  /** Why the shop has nothing for it, when that is so. */
  nothingFits: z.string().nullable(),
});
export type ChuckFacts = z.infer<typeof chuckFacts>;

export const chuckRoutes = {
  listChuckModels: route({
    method: 'GET',
    path: '/chuck-models',
    summary: 'The register’s models, by any usual spelling of a brand or a model',
    access: 'public',
    query: z.object({
      q: z.string().trim().max(100).default(''),
      limit: z.coerce.number<number>().int().min(1).max(1000).default(300),
    }),
    response: listOf(chuckModel),
  }),
  describeChuck: route({
    method: 'GET',
    path: '/chuck',
    summary: 'What is known of a chuck, and what is still to be measured',
    access: 'public',
    query: chuckRef,
    response: chuckFacts,
  }),
};
