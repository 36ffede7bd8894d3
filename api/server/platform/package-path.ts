import { createRequire } from 'node:module';
import path from 'node:path';

// The package resolves its own name, so this holds for the source and for the bundle in dist.
const root = path.dirname(createRequire(import.meta.url).resolve('jaw-shop/package.json'));

/** A file that ships with the package, by its path from the package's root. */
export function packagePath(...segments: string[]): string {
  return path.join(root, ...segments);
}
