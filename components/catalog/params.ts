import { useLocalSearchParams } from 'expo-router';
import { chuckRef } from '@/api/contract/chucks';
import { productFilters, type ProductFilters } from '@/api/contract/products';
import { chuckKey, type ChuckRef } from '@/utils/fit/chuck';

/** The chuck that the screen's address names, if it names one. */
export function useChuckParam(): ChuckRef | null {
  const { data } = chuckRef.safeParse(useLocalSearchParams());
  return data && chuckKey(data) ? data : null;
}

/** The catalog's filters live in its address, so that a link to a selection can be shared. */
export function useFilterParams(): ProductFilters {
  return productFilters.safeParse(useLocalSearchParams()).data ?? {};
}

/** Takes every field of a chuck out of an address. */
export const NO_CHUCK = Object.fromEntries(Object.keys(chuckRef.shape).map((key) => [key, undefined]));
export const NO_FILTERS = Object.fromEntries(
  Object.keys(productFilters.shape).map((key) => [key, undefined]),
);
