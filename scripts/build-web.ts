import { readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { runExpo } from './expo';
import { filesUnder } from './files-under';
import { buildServiceWorker } from './service-worker';

export function buildWeb(outdir: string): void {
  runExpo(['export', '--platform', 'web', '--output-dir', outdir]);
  buildServiceWorker(outdir);
  // The server sends these as they are, and compresses nothing while a buyer waits.
  for (const file of filesUnder(outdir).filter((name) => /\.(m?js|css|html|wasm|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}
