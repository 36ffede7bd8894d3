import { z } from 'zod';
import { chuckRef } from './chucks';
import { done, id, idParams, listOf } from './common';
import { route } from './route';

export const MAX_SAVED_CHUCKS = 200;

export const savedChuck = z.object({
  id,
  chuck: chuckRef,
  title: z.string(),
  diameterMm: z.number().nullable(),
});
export type SavedChuck = z.infer<typeof savedChuck>;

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
    summary: 'Save a chuck. Saving the same one again changes nothing',
    body: z.object({ chuck: chuckRef }),
    response: savedChuck,
  }),
  deleteChuck: route({
    method: 'DELETE',
    path: '/chucks/:id',
    summary: 'Forget a saved chuck',
    params: idParams,
    response: done,
  }),
};
