import { z } from 'zod';
import { chuckRef } from './chucks';
import { productFilters } from './products';
import { route } from './route';

export const facet = productFilters.omit({ q: true }).keyof();
export type Facet = z.infer<typeof facet>;

export const facetCounts = z.record(facet, z.array(z.object({ value: z.string(), count: z.int() })));
export type FacetCounts = z.infer<typeof facetCounts>;

export const facetRoutes = {
  countProducts: route({
    method: 'GET',
    path: '/product-counts',
    summary: 'For each filter, how many products each of its values leaves, given the other filters',
    access: 'public',
    query: productFilters.extend(chuckRef.shape),
    response: facetCounts,
  }),
};
