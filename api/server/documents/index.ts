import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { OfficeDocument } from '@/api/contract/office-orders';
import { orderRoutes, type ClosingKind } from '@/api/contract/orders';
import { routeUrl } from '@/api/contract/route';
import { HOUR_MS } from '@/utils/moscow-time';
import type { Db } from '../platform/database';
import { found } from '../platform/errors';
import type { Platform } from '../platform/platform';
import { prepared } from '../platform/prepared';
import { invoiceTitle, type Invoice } from './invoice';
import { mailJob, mailStateOf, workLetters } from './letters';
import { createPdfs, NO_DOCUMENT, type Pdfs } from './pdfs';
import { documents, type DocumentRow } from './tables';

export type { Invoice };

interface Upload {
  orderId: string;
  kind: ClosingKind;
  title: string;
  fileKey: string;
}

/** Whoever passes a transaction holds the order's lock. */
export interface Documents extends Pick<Pdfs, 'storeUpload'> {
  /** Records the order's invoice and queues its letter. The PDF is made later, off the request's path. */
  issueInvoice(
    tx: Db,
    of: { orderId: string; version: number },
    invoice: Invoice,
    mailTo: string | null,
  ): Promise<void>;
  withdrawInvoice(tx: Db, orderId: string): Promise<void>;
  /** Records a stored upload in place of the order's last of its kind, and queues its letter. */
  attach(tx: Db, upload: Upload, mailTo: string | null): Promise<void>;
  /** Gives the document's title. */
  mailAgain(tx: Db, document: { id: string; orderId: string }, mailTo: string): Promise<string>;
  ordersWithFailedMail(): Promise<string[]>;
  /** The orders' current documents, with signed links, for a caller who may see those orders. */
  listFor(db: Db, orderIds: string[]): Promise<(OfficeDocument & { orderId: string })[]>;
}

const isCurrent = isNull(documents.replacedAt);
const FAILURES_LISTED = 1000;

const currentOfOrders = prepared('current_documents', (db) => {
  const { id, orderId, kind, title, mailTo, mailFailedAt, sentAt } = documents;
  return db
    .select({ id, orderId, kind, title, mailTo, mailFailedAt, sentAt })
    .from(documents)
    .where(and(sql`${orderId} = any(${sql.placeholder('orderIds')}::uuid[])`, isCurrent))
    .orderBy(documents.issuedAt);
});

export async function registerDocuments(platform: Platform): Promise<Documents> {
  const { db, http, jobs, signer, clock } = platform;
  const pdfs = createPdfs(platform);
  workLetters(platform, pdfs);

  http.handle(orderRoutes.getDocument, async ({ params: { id }, query }) => {
    const { pdf, filename } = await pdfs.read(
      found(signer.verify('document', query.token) === id ? id : null, NO_DOCUMENT),
    );
    return { bytes: pdf, contentType: 'application/pdf', filename };
  });

  async function record(tx: Db, document: Omit<typeof documents.$inferInsert, 'issuedAt'>): Promise<void> {
    const id = crypto.randomUUID();
    await tx.insert(documents).values({ ...document, id, issuedAt: clock.now() });
    await jobs.send(tx, mailJob, { id });
  }

  /** A letter that has yet to leave with the old version never does. Gives that version, or 0. */
  async function withdraw(tx: Db, orderId: string, kind: DocumentRow['kind']): Promise<number> {
    const [replaced] = await tx
      .update(documents)
      .set({ replacedAt: clock.now(), mailTo: null, mailFailedAt: null })
      .where(and(eq(documents.orderId, orderId), eq(documents.kind, kind), isCurrent))
      .returning({ version: documents.version });
    return replaced?.version ?? 0;
  }

  return {
    storeUpload: pdfs.storeUpload,
    issueInvoice: (tx, of, invoice, mailTo) =>
      record(tx, { ...of, kind: 'invoice', title: invoiceTitle(invoice), invoice, mailTo }),
    withdrawInvoice: async (tx, orderId) => void (await withdraw(tx, orderId, 'invoice')),
    attach: async (tx, upload, mailTo) =>
      record(tx, { ...upload, mailTo, version: 1 + (await withdraw(tx, upload.orderId, upload.kind)) }),
    async mailAgain(tx, { id, orderId }, mailTo) {
      const [document] = await tx
        .update(documents)
        .set({ mailTo, mailFailedAt: null })
        .where(and(eq(documents.id, id), eq(documents.orderId, orderId), isCurrent))
        .returning({ title: documents.title });
      await jobs.send(tx, mailJob, { id });
      return found(document, 'Документ не найден').title;
    },
    async ordersWithFailedMail() {
      const failed = await db
        .select({ orderId: documents.orderId })
        .from(documents)
        .where(isNotNull(documents.mailFailedAt))
        .limit(FAILURES_LISTED);
      return failed.map(({ orderId }) => orderId);
    },
    async listFor(reader, orderIds) {
      return (await currentOfOrders(reader, { orderIds })).map((row) => ({
        id: row.id,
        orderId: row.orderId,
        kind: row.kind,
        title: row.title,
        mail: mailStateOf(row),
        sentAt: row.sentAt?.toISOString() ?? null,
        pdfUrl: routeUrl(orderRoutes.getDocument, {
          params: { id: row.id },
          query: { token: signer.sign('document', row.id, HOUR_MS) },
        }),
      }));
    },
  };
}
