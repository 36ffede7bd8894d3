import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Seller } from '@/api/contract/settings';
import type { LegalDocumentKind } from '@/api/contract/shop';
import { packagePath } from '../platform/package-path';

export interface LegalDocument {
  title: string;
  paragraphs: string[];
  isDraft: boolean;
  /** Changes with the text, so that a stored consent names exactly what was agreed to. */
  version: string;
}

/** The seller's own text from `folder`, or the shipped draft. `{name}`, `{inn}` and so on are their details. */
export async function readLegalDocument(
  kind: LegalDocumentKind,
  seller: Seller,
  folder: string | undefined,
): Promise<LegalDocument> {
  const template = await readFile(path.join(folder ?? packagePath('assets/legal'), `${kind}.txt`), 'utf8');
  const details: Record<string, string | null> = seller;
  const text = template.replace(/\{(\w+)\}/g, (placeholder, field: string) => details[field] ?? placeholder);
  const [title = '', ...paragraphs] = text.trim().split(/\s*\n\s*\n\s*/);
  const version = createHash('sha256').update(template).digest('hex').slice(0, 12);
  return { title, paragraphs, isDraft: folder === undefined, version };
}
