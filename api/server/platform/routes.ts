import { sql } from 'drizzle-orm';
import { DONE } from '@/api/contract/common';
import { fileRoutes } from '@/api/contract/files';
import { settingsRoutes } from '@/api/contract/settings';
import { shopRoutes } from '@/api/contract/shop';
import { within } from './deadline';
import { shopUnavailable } from './errors';
import { openPhoto, toStoredJpeg } from './photo-decoding';
import type { Platform } from './platform';
import { accountErased } from './topics';

const HEALTH_WITHIN_MS = 3000;
const UPLOADS_PER_USER = { name: 'uploads', max: 120, perMinutes: 60 };

function servePhotos({ http, photos, limits, jobs }: Platform): void {
  http.handle(fileRoutes.uploadPhoto, async ({ file, user }) => {
    await limits.take(UPLOADS_PER_USER, user.id);
    const id = await photos.store(await toStoredJpeg(await openPhoto(file.bytes)), user.id);
    return { id, url: photos.link(id) };
  });

  http.handle(fileRoutes.getPhoto, async ({ params: { id }, query }) => {
    const { isPublic } = await photos.requireVisible(id, query.token);
    return {
      bytes: await photos.read(id),
      contentType: 'image/jpeg',
      filename: `${id}.jpg`,
      cacheControl: isPublic ? 'public, max-age=31536000, immutable' : undefined,
    };
  });

  jobs.subscribe(accountErased, 'photos', ({ userId }) => photos.removeAllOf(userId));
}

function serveSettings({ http, settings: { seller, tradeTerms, calendar } }: Platform): void {
  http.handle(settingsRoutes.getSettings, async () => ({
    seller: await seller.get(),
    tradeTerms: await tradeTerms.get(),
    calendar: await calendar.get(),
  }));
  http.handle(settingsRoutes.saveSeller, ({ body, user }) => seller.save(body, user));
  http.handle(settingsRoutes.saveTradeTerms, ({ body, user }) => tradeTerms.save(body, user));
  http.handle(settingsRoutes.saveCalendar, ({ body, user }) => calendar.save(body, user));
}

export function servePlatformRoutes(platform: Platform): void {
  const { http, db, config, demo, settings, jobs, limits } = platform;

  http.handle(shopRoutes.health, async () => {
    if (!(await within(HEALTH_WITHIN_MS, db.execute(sql`select 1`)))) throw shopUnavailable();
    return DONE;
  });
  http.handle(shopRoutes.getShop, async () => {
    const { name: sellerName, phone: sellerPhone, email: sellerEmail } = await settings.seller.get();
    return { demo, sellerName, sellerPhone, sellerEmail, crashReportDsn: config.CRASH_REPORT_DSN ?? null };
  });
  servePhotos(platform);
  serveSettings(platform);
  jobs.schedule('forget-rate-windows', '17 * * * *', limits.forgetEnded);
}
