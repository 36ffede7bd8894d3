import path from 'node:path';
import { build } from 'esbuild';
import { filesUnder } from './files-under';

export async function buildServer(outdir: string): Promise<void> {
  const workers = filesUnder('api/server').filter((file) => file.endsWith('.worker.ts'));
  await build({
    entryPoints: ['api/server/cli.ts', ...workers].map((file) => ({
      in: file,
      out: path.basename(file, '.ts'),
    })),
    outdir,
    bundle: true,
    // Keeps what is imported on demand out of an idle server's memory.
    splitting: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'esm',
  });
}
