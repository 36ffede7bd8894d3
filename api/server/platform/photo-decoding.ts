import type { Sharp } from 'sharp';
import { MAX_PHOTO_PIXELS } from '@/api/contract/common';
import { ApiError } from '@/api/contract/errors';

const STORED_SIDE_PX = 1600;

export function unreadablePhoto(): ApiError {
  return new ApiError('unsupported_format', 'Не удалось открыть фото. Подойдёт JPEG, PNG, WebP или HEIC');
}

function refuse(): never {
  throw unreadablePhoto();
}

function checkPixels({ width, height }: { width: number; height: number }): void {
  // A phone's "50 MP" sensor gives up to 50.3 million pixels.
  if (width * height > MAX_PHOTO_PIXELS * 1.01) {
    throw new ApiError(
      'too_large',
      `Фото больше ${MAX_PHOTO_PIXELS / 1e6} мегапикселей. Снимите с меньшим разрешением`,
    );
  }
}

/**
 * An upright, opaque pipeline for a photo, which is judged by its content and never by its name.
 * A damaged body fails only when the pipeline runs: answer that with `unreadablePhoto()`.
 */
export async function openPhoto(bytes: Uint8Array): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  if (bytes.length === 0) refuse();
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuse);
  const isHeic = header.format === 'heif' && header.compression === 'hevc';
  if (!isHeic && !['jpeg', 'png', 'webp'].includes(header.format)) refuse();
  checkPixels(header);
  if (!isHeic) return sharp(bytes, { failOn: 'error' }).autoOrient().flatten({ background: 'white' });

  // sharp reads a HEIC's header but has no decoder for its pixels. libheif turns them upright itself.
  const { default: decodeHeic } = await import('heic-decode');
  const { width, height, data } = await decodeHeic({ buffer: bytes }).catch(refuse);
  return sharp(data, { raw: { width, height, channels: 4 } }).flatten({ background: 'white' });
}

/** The JPEG that we keep: reduced, and without the original's metadata, its location included. */
export function toStoredJpeg(photo: Sharp): Promise<Buffer> {
  return photo
    .resize(STORED_SIDE_PX, STORED_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(refuse);
}
