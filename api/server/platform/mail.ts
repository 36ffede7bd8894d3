import type { Transporter } from 'nodemailer';
import { within } from './deadline';

export interface Letter {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

export interface Mailer {
  /** Rejects when the mail server did not accept the letter. Send from a job, so that it is retried, unless a person waits for the outcome. */
  send(letter: Letter, options?: { isAwaited: boolean }): Promise<void>;
  /** Connects and signs in, and sends nothing. */
  check(): Promise<void>;
}

const TIMEOUTS = { connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 30_000 };
// A buyer who waits for a sign-in code must hear of a hung mail server before the app's own 10 s.
const AWAITED_MS = 8000;

export function createMailer(smtpUrl: string, from: string): Mailer {
  let transport: Promise<Transporter> | undefined;
  const open = (): Promise<Transporter> =>
    (transport ??= import('nodemailer').then(({ default: nodemailer }) => {
      const url = new URL(smtpUrl);
      for (const [name, ms] of Object.entries(TIMEOUTS)) url.searchParams.set(name, String(ms));
      return nodemailer.createTransport(url.href);
    }));
  return {
    async send(letter, options) {
      const sending = (await open()).sendMail({ ...letter, from, to: { name: '', address: letter.to } });
      const receipt = await (options?.isAwaited ? within(AWAITED_MS, sending) : sending);
      if (!receipt) throw new Error('The mail server did not answer in time');
    },
    check: async () => void (await (await open()).verify()),
  };
}
