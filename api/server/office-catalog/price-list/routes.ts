import { previewInDemo, priceListRoutes } from '@/api/contract/price-lists';
import { routeUrl } from '@/api/contract/route';
import { MINUTE_MS, moscowDay } from '@/utils/moscow-time';
import { found } from '../../platform/errors';
import type { Platform } from '../../platform/platform';
import type { PriceLists } from './price-lists';

export function servePriceLists({ http, signer, clock, demo }: Platform, priceLists: PriceLists): void {
  http.handle(priceListRoutes.importPriceList, ({ file, query, user }) =>
    priceLists.import(file.bytes, query.apply ? user : null),
  );
  if (demo) http.handle(previewInDemo, ({ file }) => priceLists.import(file.bytes, null));

  http.handle(priceListRoutes.linkExport, ({ user }) => ({
    url: routeUrl(priceListRoutes.getExport, {
      query: { token: signer.sign('price-list', user.id, MINUTE_MS) },
    }),
  }));
  http.handle(priceListRoutes.getExport, async ({ query }) => {
    found(signer.verify('price-list', query.token), 'Ссылка устарела. Выгрузите прайс-лист заново');
    return {
      bytes: await priceLists.export(),
      contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      filename: `Прайс-лист ${moscowDay(clock.now())}.xlsx`,
      download: true,
    };
  });
}
