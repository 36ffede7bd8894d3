import { pathToFileURL } from 'node:url';
import { packagePath } from './package-path';

const runsFromSource = import.meta.url.endsWith('.ts');

/**
 * Piscina's options for a `*.worker.ts` file, named by its path below `api/server` without the ending.
 * The build bundles every such file. Tests run the source, which a worker thread needs tsx to load.
 */
export function workerFile(name: string): { filename: string; execArgv?: string[] } {
  if (!runsFromSource) return { filename: packagePath('dist/server', `${name.split('/').pop()}.worker.js`) };
  return {
    filename: pathToFileURL(packagePath('api/server', `${name}.worker.ts`)).href,
    execArgv: ['--import', pathToFileURL(packagePath('scripts/register-tsx.js')).href],
  };
}
