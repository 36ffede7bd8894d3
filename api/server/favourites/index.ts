import type { Platform } from '../platform/platform';

export type Favourites = object;

export async function registerFavourites(_platform: Platform, _below: object): Promise<Favourites> {
  return {};
}
