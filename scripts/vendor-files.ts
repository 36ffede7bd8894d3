import { cpSync } from 'node:fs';

/** Files of packages that the website serves itself, where the packages would use a CDN. */
const VENDOR_FILES = {
  'public/vendor/zxing_reader.wasm': 'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm',
};

export function copyVendorFiles(): void {
  for (const [target, source] of Object.entries(VENDOR_FILES)) cpSync(source, target);
}
