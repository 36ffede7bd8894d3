// Builds dist/server and dist/web, or only the one that is named. A part whose sources are unchanged is kept.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { buildServer } from './build-server';
import { buildWeb } from './build-web';
import { filesUnder } from './files-under';

const SHARED = ['package-lock.json', 'scripts', 'utils', 'api/contract'];

const PARTS = {
  server: { build: buildServer, sources: [...SHARED, 'api/server'] },
  web: {
    build: buildWeb,
    sources: [
      ...SHARED,
      'api/client',
      'app',
      'components',
      'assets',
      'public',
      'app.json',
      'metro.config.cjs',
    ],
  },
};

function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesUnder).sort()) {
    if (!/\.test\.tsx?$|^public.vendor/.test(file)) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

for (const [name, { build, sources }] of Object.entries(PARTS)) {
  const folder = `dist/${name}`;
  const stamp = `${folder}/.sources`;
  if ((process.argv[2] ?? name) !== name) continue;
  const current = fingerprint(sources);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) continue;
  console.error(`Building ${folder}…`);
  rmSync(folder, { recursive: true, force: true });
  await build(folder);
  writeFileSync(stamp, current);
}
