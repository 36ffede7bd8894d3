import { and, eq, isNotNull } from 'drizzle-orm';
import type { OfficeDocument } from '@/api/contract/office-orders';
import { formatMoney } from '@/utils/money';
import { formatDay } from '@/utils/moscow-time';
import type { Job } from '../platform/jobs';
import type { Platform } from '../platform/platform';
import type { Pdfs } from './pdfs';
import { documents, type DocumentRow } from './tables';

export const mailJob: Job<{ id: string }> = { name: 'mail-document' };

export function mailStateOf({
  mailTo,
  mailFailedAt,
  sentAt,
}: Pick<DocumentRow, 'mailTo' | 'mailFailedAt' | 'sentAt'>): OfficeDocument['mail'] {
  if (mailFailedAt) return mailTo ? 'retrying' : 'failed';
  if (mailTo) return 'sending';
  return sentAt ? 'sent' : 'none';
}

function bodyOf({ invoice, title, version }: DocumentRow): string {
  if (!invoice)
    return `Во вложении документ: ${title}.${version > 1 ? ' Он заменяет присланный раньше.' : ''}`;
  const replaces =
    version > 1 ? '\n\nЗаказ изменён, и этот счёт заменяет прежний. Прежний оплачивать не нужно.' : '';
  return `Во вложении счёт на ${formatMoney(invoice.totalKopecks)}. Оплатите его не позднее ${formatDay(invoice.payBy)}${replaces}`;
}

export function workLetters({ db, jobs, mail, settings, clock }: Platform, pdfs: Pdfs): void {
  async function send(id: string): Promise<void> {
    const { pdf, filename, ...document } = await pdfs.read(id);
    if (!document.mailTo) return;
    const seller = await settings.seller.get();
    await mail.send({
      to: document.mailTo,
      subject: document.title,
      text: `Здравствуйте!\n\n${bodyOf(document)}\n\n${seller.name}, ${seller.phone}`,
      attachments: [{ filename, content: pdf, contentType: 'application/pdf' }],
    });
    await db
      .update(documents)
      .set({ mailTo: null, mailFailedAt: null, sentAt: clock.now() })
      .where(eq(documents.id, id));
  }

  jobs.work(mailJob, ({ id }, { isLast }) =>
    send(id).catch(async (error: unknown) => {
      await db
        .update(documents)
        .set({ mailFailedAt: clock.now(), ...(isLast && { mailTo: null }) })
        .where(and(eq(documents.id, id), isNotNull(documents.mailTo)));
      throw error;
    }),
  );
}
