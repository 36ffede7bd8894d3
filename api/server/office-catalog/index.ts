import type { Fitment } from '../fitment';
import type { Platform } from '../platform/platform';
import { serveModelEditing } from './models';
import { createPriceLists, type PriceLists } from './price-list/price-lists';
import { servePriceLists } from './price-list/routes';
import { serveProductEditing } from './products';

export type { PriceLists };

export function registerOfficeCatalog(platform: Platform, { fitment }: { fitment: Fitment }): PriceLists {
  const priceLists = createPriceLists(platform, fitment);
  serveProductEditing(platform, fitment);
  serveModelEditing(platform, fitment);
  servePriceLists(platform, priceLists);
  return priceLists;
}
