import { createHash } from 'node:crypto';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { filesUnder } from './files-under';

// The names of these files hold a hash of their content. The crash reporter is of no use with no network.
const SHELL_FILE = /^\/(_expo|assets)\/(?!.*\/sentry-).*\.(js|css|ttf)$/;

/** Adds the service worker to a web build, with the list of the files that it keeps. */
export function buildServiceWorker(outdir: string): void {
  const files = filesUnder(outdir)
    .map((file) => `/${path.relative(outdir, file).replaceAll(path.sep, '/')}`)
    .filter((file) => SHELL_FILE.test(file));
  const version = createHash('sha256').update(files.join()).digest('hex');
  buildSync({
    entryPoints: ['api/client/service-worker.ts'],
    outdir,
    bundle: true,
    minify: true,
    define: { SHELL: JSON.stringify({ version, files }) },
    logLevel: 'error',
  });
}
