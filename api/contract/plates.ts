import { z } from 'zod';
import { id, idParams, optionalText, pageOf, pageQuery, requiredText, timestamp } from './common';
import { route } from './route';

/** From this confidence on, a scan says "this is that register entry". */
export const SURE_CONFIDENCE = 0.6;

/** The longer side at which the reader looks at a photo. A phone shrinks to this, and no further. */
export const PLATE_PHOTO_SIDE_PX = 2048;

export const plateCandidate = z.object({ id, brand: z.string(), model: z.string(), diameterMm: z.number() });

export const plateReading = z.object({
  /** The register's names when sure. Otherwise as read, or null. */
  brand: z.string().nullable(),
  model: z.string().nullable(),
  diameterMm: z.number().nullable(),
  confidence: z.number().min(0).max(1),
  /** Null unless sure. */
  chuckModelId: id.nullable(),
  /** What an unsure reading may be, the likeliest first. Empty when sure. */
  candidates: z.array(plateCandidate).max(3),
  /** The lines as read. */
  text: z.array(z.string()),
  /** How to retake the photo. Null when sure. */
  advice: z.string().nullable(),
});

export const plateCorrection = z.object({
  /** The register model that the buyer chose, if any. */
  chuckModelId: id.nullish(),
  brand: optionalText(60),
  model: requiredText(80, 'Введите модель'),
  diameterMm: z.number().min(40).max(2000).nullish(),
});

export const plateScan = plateReading.extend({
  id,
  photoId: id,
  /** A signed link, good for an hour. */
  photoUrl: z.string(),
  correction: plateCorrection.nullable(),
  createdAt: timestamp,
});

/** A new scan. `productIds` is empty unless it is sure. */
export const plateScanResult = plateScan.extend({ productIds: z.array(id) });

export const officePlateScan = plateScan.extend({ buyerEmail: z.string() });

export type PlateCandidate = z.infer<typeof plateCandidate>;
export type PlateReading = z.infer<typeof plateReading>;
export type PlateCorrection = z.infer<typeof plateCorrection>;
export type PlateScan = z.infer<typeof plateScan>;
export type PlateScanResult = z.infer<typeof plateScanResult>;
export type OfficePlateScan = z.infer<typeof officePlateScan>;

export const plateRoutes = {
  scanPlate: route({
    method: 'POST',
    path: '/plate-scans',
    summary: 'Name the chuck in a photo. Answers 429 while the readers are busy',
    upload: 'photo',
    response: plateScanResult,
  }),
  correctScan: route({
    method: 'PUT',
    path: '/plate-scans/:id/correction',
    summary: 'Keep what the buyer says the chuck is beside their scan',
    params: idParams,
    body: plateCorrection,
    response: plateScan,
  }),
  listMissedScans: route({
    method: 'GET',
    path: '/office/plate-scans',
    summary: 'Scans that named no register model or were corrected, newest first',
    access: 'manager',
    query: pageQuery,
    response: pageOf(officePlateScan),
  }),
};
