import { z } from 'zod';
import { chuckRef } from './chucks';
import { done, id, idParams, listOf, optionalText, requiredText, timestamp } from './common';
import { route } from './route';

export const MAX_SAVED_CHUCKS = 200;

export const savedChuck = z.object({
  id,
  /** Empty for a chuck that is neither in the register nor measured. */
  chuck: chuckRef,
  title: z.string(),
  brand: z.string(),
  model: z.string(),
  diameterMm: z.number().nullable(),
  photoId: id.nullable(),
  /** A signed link, good for an hour. */
  platePhotoUrl: z.string().nullable(),
  notes: z.string(),
  isPrimary: z.boolean(),
  createdAt: timestamp,
});
export type SavedChuck = z.infer<typeof savedChuck>;

const WRONG_DIAMETER = 'Введите диаметр от 40 до 2000 мм';

export const chuckDetails = z.object({
  brand: optionalText(60),
  model: requiredText(80, 'Введите модель'),
  /** The trade size or the body's. */
  diameterMm: z.number(WRONG_DIAMETER).min(40, WRONG_DIAMETER).max(2000, WRONG_DIAMETER).nullable(),
  photoId: id.nullable().default(null),
  notes: optionalText(1000).default(''),
});

export const toolingRoutes = {
  listChucks: route({
    method: 'GET',
    path: '/chucks',
    summary: 'The buyer’s saved chucks, newest first',
    query: z.object({ limit: z.coerce.number<number>().int().min(1).max(1000).default(MAX_SAVED_CHUCKS) }),
    response: listOf(savedChuck),
  }),
  saveChuck: route({
    method: 'POST',
    path: '/chucks',
    summary: 'Save a chuck that was scanned, picked or measured. Saving the same one again changes nothing',
    body: z.object({ chuck: chuckRef, photoId: id.optional() }),
    response: savedChuck,
  }),
  putChuck: route({
    method: 'PUT',
    path: '/chucks/:id',
    summary: 'Add or edit a chuck by its names, under an id that the caller chooses',
    params: idParams,
    body: chuckDetails,
    response: savedChuck,
  }),
  setPrimaryChuck: route({
    method: 'PUT',
    path: '/chucks/:id/primary',
    summary: 'Make this chuck the only primary one',
    params: idParams,
    response: done,
  }),
  deleteChuck: route({
    method: 'DELETE',
    path: '/chucks/:id',
    summary: 'Forget a saved chuck. The newest that remains takes over from a primary one',
    params: idParams,
    response: done,
  }),
};
