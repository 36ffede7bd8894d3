import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Clock } from './clock';

/** Short-lived proof that this server vouched for a value: session tokens and file links. */
export interface Signer {
  /** A URL-safe token that holds `value` readably. It is good for one `purpose` only. */
  sign(purpose: string, value: string, validForMs: number): string;
  /** The token's value, or null when it is forged, expired or meant for another purpose. */
  verify(purpose: string, token: string | undefined): string | null;
  /** A keyed hash, for secrets that are stored only to be compared. */
  digest(purpose: string, value: string): string;
}

export function createSigner(secretKey: string, clock: Clock): Signer {
  const digest: Signer['digest'] = (purpose, value) =>
    createHmac('sha256', secretKey).update(`${purpose}\n${value}`).digest('base64url');
  const seal = (purpose: string, claim: string): string => `${claim}.${digest(purpose, claim)}`;

  return {
    digest,
    sign: (purpose, value, validForMs) =>
      seal(purpose, `${Buffer.from(value).toString('base64url')}.${clock.now().getTime() + validForMs}`),
    verify(purpose, token = '') {
      const [value = '', expiry = ''] = token.split('.');
      const [given, genuine] = [Buffer.from(token), Buffer.from(seal(purpose, `${value}.${expiry}`))];
      const holds = given.length === genuine.length && timingSafeEqual(given, genuine);
      return holds && Number(expiry) > clock.now().getTime()
        ? Buffer.from(value, 'base64url').toString()
        : null;
    },
  };
}
