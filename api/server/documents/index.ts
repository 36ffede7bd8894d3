import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { orderRoutes, type Order } from '@/api/contract/orders';
import { routeUrl } from '@/api/contract/route';
import { formatMoney } from '@/utils/money';
import { formatDay, HOUR_MS } from '@/utils/moscow-time';
import { onlyRow, type Db } from '../platform/database';
import { found } from '../platform/errors';
import type { Job } from '../platform/jobs';
import type { Platform } from '../platform/platform';
import { invoiceTitle, type Invoice } from './invoice';
import { createPdfRenderer } from './renderer';
import { documents, type DocumentRow } from './tables';

export type { Invoice };

export interface Documents {
  /** Records the order's invoice and queues its letter. The PDF is made later, off the request's path. */
  issueInvoice(tx: Db, orderId: string, invoice: Invoice, mailTo: string | null): Promise<void>;
  /** The orders' current documents, with signed links, for a caller who may see those orders. */
  listFor(db: Db, orderIds: string[]): Promise<(Order['documents'][number] & { orderId: string })[]>;
}

const mailJob: Job<{ id: string }> = { name: 'mail-invoice' };
const NOT_FOUND = 'Документ не найден или ссылка устарела. Откройте его из заказа';

export async function registerDocuments(platform: Platform): Promise<Documents> {
  const { db, http, jobs, files, mail, signer, clock } = platform;
  const render = createPdfRenderer(platform);

  async function storeOnce({ id, invoice }: DocumentRow): Promise<string | null> {
    const key = `documents/${id}-${crypto.randomUUID()}.pdf`;
    await files.put(key, await render(found(invoice, NOT_FOUND)));
    const firstKey = sql`coalesce(${documents.fileKey}, ${key})`;
    const { fileKey } = onlyRow(
      await db.update(documents).set({ fileKey: firstKey }).where(eq(documents.id, id)).returning(),
    );
    if (fileKey !== key) await files.remove(key);
    return fileKey;
  }

  async function readPdf(id: string): Promise<DocumentRow & { pdf: Buffer; filename: string }> {
    const row = found((await db.select().from(documents).where(eq(documents.id, id)))[0], NOT_FOUND);
    const key = found(row.fileKey ?? (await storeOnce(row)), NOT_FOUND);
    return {
      ...row,
      pdf: found(await files.get(key), NOT_FOUND),
      filename: `${row.title.replace(/\.$/, '')}.pdf`,
    };
  }

  http.handle(orderRoutes.getDocument, async ({ params: { id }, query }) => {
    const { pdf, filename } = await readPdf(
      found(signer.verify('document', query.token) === id ? id : null, NOT_FOUND),
    );
    return { bytes: pdf, contentType: 'application/pdf', filename };
  });

  jobs.work(mailJob, async ({ id }) => {
    const { invoice, mailTo, title, pdf, filename } = await readPdf(id);
    if (!invoice || !mailTo) return;
    await mail.send({
      to: mailTo,
      subject: title,
      text: `Здравствуйте!\n\nВо вложении счёт на ${formatMoney(invoice.totalKopecks)}. Оплатите его не позднее ${formatDay(invoice.payBy)}\n\n${invoice.seller.name}, ${invoice.seller.phone}`,
      attachments: [{ filename, content: pdf, contentType: 'application/pdf' }],
    });
    await db.update(documents).set({ mailTo: null, sentAt: clock.now() }).where(eq(documents.id, id));
  });

  return {
    async issueInvoice(tx, orderId, invoice, mailTo) {
      const id = crypto.randomUUID();
      await tx.insert(documents).values({
        id,
        orderId,
        kind: 'invoice',
        title: invoiceTitle(invoice),
        invoice,
        mailTo,
        issuedAt: clock.now(),
      });
      await jobs.send(tx, mailJob, { id });
    },
    async listFor(reader, orderIds) {
      const { id, orderId, kind, title } = documents;
      const rows = await reader
        .select({ id, orderId, kind, title })
        .from(documents)
        .where(and(inArray(orderId, orderIds), isNull(documents.replacedAt)))
        .orderBy(documents.issuedAt);
      return rows.map((row) => ({
        ...row,
        pdfUrl: routeUrl(orderRoutes.getDocument, {
          params: row,
          query: { token: signer.sign('document', row.id, HOUR_MS) },
        }),
      }));
    },
  };
}
