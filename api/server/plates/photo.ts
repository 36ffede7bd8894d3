import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { PLATE_PHOTO_SIDE_PX } from '@/api/contract/plates';
import { openPhoto, unreadablePhoto } from '../platform/photo-decoding';
import { blank, pyramidOf, type Picture, type Pyramid } from './ocr/picture';

// No photo is opened twice, so libvips's cache would only hold memory.
sharp.cache(false);

function greyOf(data: Uint8Array, { width, height, channels }: OutputInfo): Picture {
  const grey = blank(width, height);
  for (let at = 0, from = 0; at < grey.data.length; at++, from += channels) {
    // Rust and oil are least dark in red.
    grey.data[at] = 0.5 * data[from]! + 0.4 * data[from + 1]! + 0.1 * data[from + 2]!;
  }
  return grey;
}

/** Decodes a photo once: in grey for the reader, and in colour for the copy that is kept. */
export async function decodePhoto(bytes: Uint8Array): Promise<{ grey: Pyramid; colour: Sharp }> {
  const { data, info } = await (
    await openPhoto(bytes)
  )
    .resize(PLATE_PHOTO_SIDE_PX, PLATE_PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => Promise.reject(unreadablePhoto()));
  const { width, height, channels } = info;
  return { grey: pyramidOf(greyOf(data, info)), colour: sharp(data, { raw: { width, height, channels } }) };
}
