import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

/** Every file at or below a path. */
export function filesUnder(start: string): string[] {
  const stats = statSync(start, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [start] : [];
  return readdirSync(start).flatMap((name) => filesUnder(path.join(start, name)));
}
