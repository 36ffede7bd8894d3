import { plateRoutes, type PlateReading, type PlateScan } from '@/api/contract/plates';
import type { Fitment } from '../fitment';
import type { Platform } from '../platform/platform';
import type { PlatesConfig } from './environment';
import { createReader } from './reader';
import { createScans } from './scans';

/** Neither may be called inside a transaction. */
export interface Plates {
  /** Reads a photo that is already stored, and keeps no scan. Refuses with a 429 while the readers are busy. */
  readStored(photoId: string): Promise<PlateReading>;
  /** The buyer's newest scan of a register model, or with null of a chuck that was never named. */
  latestScanOf(userId: string, chuckModelId: string | null): Promise<PlateScan | null>;
}

export async function registerPlates(
  platform: Platform,
  config: PlatesConfig,
  { fitment }: { fitment: Fitment },
): Promise<Plates> {
  const { http, limits, photos } = platform;
  const scansPerUser = { name: 'plate-scans', max: config.PLATE_SCANS_PER_HOUR, perMinutes: 60 };
  const scans = createScans(platform);
  const reader = createReader(config);
  platform.onClose(reader.close);

  http.handle(plateRoutes.scanPlate, async ({ file, user }) => {
    await limits.take(scansPerUser, user.id);
    const { models } = await fitment.register();
    const scan = await scans.keep(user.id, await reader.read(file.bytes, models, { keepsPhoto: true }));
    const { chuckModelId } = scan;
    return { ...scan, productIds: chuckModelId ? await fitment.fittingIds({ chuckModelId }) : [] };
  });

  http.handle(plateRoutes.correctScan, async ({ params, body, user }) => {
    // Refuses a model that the register lacks.
    if (body.chuckModelId) (await fitment.register()).resolve({ chuckModelId: body.chuckModelId });
    return scans.correct(user.id, params.id, body);
  });

  http.handle(plateRoutes.listMissedScans, ({ query }) => scans.listMissed(query));

  return {
    latestScanOf: scans.latestOf,
    async readStored(photoId) {
      const { models } = await fitment.register();
      return (await reader.read(await photos.read(photoId), models)).reading;
    },
  };
}
