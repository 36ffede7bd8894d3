import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { chromiumLaunchOptions } from '@/tests/support/browser';

const CAMERA_FILE = path.join(mkdtempSync(path.join(tmpdir(), 'camera-')), 'picture.mjpeg');

/** For `test.use`: a Chromium whose camera sees what `putBeforeCamera` was given. */
export const WITH_CAMERA = {
  launchOptions: chromiumLaunchOptions([
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${CAMERA_FILE}`,
  ]),
};

/** Chromium opens the file anew whenever a page starts the camera. */
export async function putBeforeCamera(picture: Buffer) {
  const frame = await sharp(picture).jpeg({ quality: 92 }).toBuffer();
  writeFileSync(CAMERA_FILE, Buffer.concat([frame, frame]));
}
