import { eq, sql } from 'drizzle-orm';
import { ApiError } from '@/api/contract/errors';
import { onlyRow } from '../platform/database';
import { found } from '../platform/errors';
import type { Platform } from '../platform/platform';
import { createPdfRenderer } from './renderer';
import { documents, type DocumentRow } from './tables';

export const NO_DOCUMENT = 'Документ не найден или ссылка устарела. Откройте его из заказа';

export interface Pdfs {
  /** Makes an invoice's PDF on first use. */
  read(id: string): Promise<DocumentRow & { pdf: Buffer; filename: string }>;
  /** Keeps an uploaded PDF, and gives its key. */
  storeUpload(bytes: Buffer): Promise<string>;
}

const newKey = (): string => `documents/${crypto.randomUUID()}.pdf`;

export function createPdfs(platform: Platform): Pdfs {
  const { db, files } = platform;
  const render = createPdfRenderer(platform);

  async function storeOnce({ id, invoice }: DocumentRow): Promise<string | null> {
    const key = newKey();
    await files.put(key, await render(found(invoice, NO_DOCUMENT)));
    const firstKey = sql`coalesce(${documents.fileKey}, ${key})`;
    const { fileKey } = onlyRow(
      await db.update(documents).set({ fileKey: firstKey }).where(eq(documents.id, id)).returning(),
    );
    if (fileKey !== key) await files.remove(key);
    return fileKey;
  }

  return {
    async read(id) {
      const row = found((await db.select().from(documents).where(eq(documents.id, id)))[0], NO_DOCUMENT);
      const key = found(row.fileKey ?? (await storeOnce(row)), NO_DOCUMENT);
      const pdf = found(await files.get(key), NO_DOCUMENT);
      return { ...row, pdf, filename: `${row.title.replace(/\.$/, '')}.pdf` };
    },
    async storeUpload(bytes) {
      if (!bytes.subarray(0, 1024).includes('%PDF-') || !bytes.includes('%%EOF')) {
        throw new ApiError('unsupported_format', 'Это не PDF, или файл оборван. Сохраните документ как PDF');
      }
      const key = newKey();
      await files.put(key, bytes);
      return key;
    },
  };
}
