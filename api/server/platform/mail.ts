import type { Transporter } from 'nodemailer';

export interface Letter {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

export interface Mailer {
  /** Rejects when the mail server did not accept the letter. Send from a job, so that it is retried. */
  send(letter: Letter): Promise<void>;
}

// A buyer who waits for a sign-in code must hear of a hung mail server before the app's own 10 s.
const TIMEOUTS = { connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 30_000 };

export function createMailer(smtpUrl: string, from: string): Mailer {
  let transport: Promise<Transporter> | undefined;
  return {
    async send(letter) {
      transport ??= import('nodemailer').then(({ default: nodemailer }) => {
        const url = new URL(smtpUrl);
        for (const [name, ms] of Object.entries(TIMEOUTS)) url.searchParams.set(name, String(ms));
        return nodemailer.createTransport(url.href);
      });
      await (await transport).sendMail({ ...letter, from, to: { name: '', address: letter.to } });
    },
  };
}
