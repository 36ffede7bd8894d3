import { modelTitle } from '../chuck-title';
import { FIT_KEYS, type FitFacts, type FitKey } from './mounting';

export type MountKind = 'serrated' | 'tongue_groove' | 'solid';

/** A register model, a mounting that the buyer measured, or a model with its blanks measured. */
export type ChuckRef = { chuckModelId?: string } & { [Key in FitKey]?: NonNullable<FitFacts[Key]> };

export interface RegisterRow extends FitFacts {
  id: string;
  brand: string;
  model: string;
  mountKind: MountKind | null;
  isConfirmed: boolean;
}

export interface Chuck extends FitFacts {
  modelId: string | null;
  title: string;
  hasOnePieceJaws: boolean;
  /** The register's row is complete and confirmed, so no measurement took part. */
  isConfirmed: boolean;
}

export function blanksOf(facts: FitFacts): FitKey[] {
  return FIT_KEYS.filter((key) => facts[key] === null);
}

/** A measurement fills a blank. It never overrules the register. */
export function resolveChuck(row: RegisterRow | undefined, measured: ChuckRef): Chuck {
  const facts = Object.fromEntries(FIT_KEYS.map((key) => [key, row?.[key] ?? measured[key] ?? null]));
  return {
    ...(facts as unknown as FitFacts),
    modelId: row?.id ?? null,
    title: row ? modelTitle(row) : 'Патрон по вашим замерам',
    hasOnePieceJaws: row?.mountKind === 'solid',
    isConfirmed: row !== undefined && row.isConfirmed && blanksOf(row).length === 0,
  };
}

/** The same for two references to the same chuck, and empty for none. */
export function chuckKey(ref: ChuckRef | null | undefined): string {
  const parts = [ref?.chuckModelId, ...FIT_KEYS.map((key) => ref?.[key])];
  return parts.some((part) => part !== undefined) ? parts.join('|') : '';
}
