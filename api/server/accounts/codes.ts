import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { ApiError } from '@/api/contract/errors';
import { MINUTE_MS } from '@/utils/moscow-time';
import type { Platform } from '../platform/platform';
import type { AccountsConfig } from './environment';
import { signInCodes } from './tables';

const VALID_MINUTES = 10;
const MAX_GUESSES = 5;
const CODES_PER_ADDRESS = { name: 'codes-per-address', max: 10, perMinutes: 60 };

export interface Consent {
  version: string;
  givenAt: Date;
}

export interface Codes {
  send(email: string, ip: string, consentVersion: string): Promise<void>;
  /** Spends the code, and gives the consent with which it was requested. */
  redeem(email: string, code: string): Promise<Consent>;
  forgetExpired(): Promise<void>;
}

function refuseCode(message: string): never {
  throw new ApiError('wrong_code', message, { fields: { code: message } });
}

export function createCodes(platform: Platform, config: AccountsConfig): Codes {
  const { db, signer, clock, limits, mail, log } = platform;
  const codesPerIp = { name: 'codes-per-ip', max: config.SIGN_IN_CODES_PER_IP, perMinutes: 60 };
  const digestOf = (email: string, code: string): string => signer.digest('sign-in-code', `${email} ${code}`);
  const oldestValid = (): Date => new Date(clock.now().getTime() - VALID_MINUTES * MINUTE_MS);

  function checkDomain(email: string): void {
    const allowed = config.SIGN_IN_EMAIL_DOMAINS;
    if (!allowed || allowed.some((domain) => email.endsWith(`@${domain}`) || email.endsWith(`.${domain}`)))
      return;
    const message = `Для входа нужен адрес в одном из доменов: ${allowed.join(', ')}`;
    throw new ApiError('invalid_input', message, { fields: { email: message } });
  }

  return {
    async send(email, ip, consentVersion) {
      checkDomain(email);
      await limits.take(codesPerIp, ip);
      await limits.take(CODES_PER_ADDRESS, email);
      const code = String(randomInt(1_000_000)).padStart(6, '0');
      const fresh = { digest: digestOf(email, code), guesses: 0, consentVersion, requestedAt: clock.now() };
      await db
        .insert(signInCodes)
        .values({ email, ...fresh })
        .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
      try {
        // Not a job: the buyer is waiting, and must hear at once if the letter cannot go.
        const letter = {
          to: email,
          subject: `Код для входа: ${code}`,
          text: `Ваш код для входа: ${code}\n\nОн действует ${VALID_MINUTES} минут. Если вы его не запрашивали, просто удалите это письмо.`,
        };
        await mail.send(letter, { isAwaited: true });
      } catch (err) {
        log.warn({ err }, 'sign-in code not sent');
        throw new ApiError(
          'unavailable',
          'Не удалось отправить письмо. Проверьте адрес и повторите через минуту',
        );
      }
    },

    async redeem(email, code) {
      const ofAddress = eq(signInCodes.email, email);
      // The guess is counted before it is judged, so parallel guesses cannot outrun the limit.
      const [guessed] = await db
        .update(signInCodes)
        .set({ guesses: sql`${signInCodes.guesses} + 1` })
        .where(
          and(ofAddress, lt(signInCodes.guesses, MAX_GUESSES), gt(signInCodes.requestedAt, oldestValid())),
        )
        .returning();
      if (!guessed) refuseCode('Код больше не действует. Запросите новый');
      const [spent] = await db
        .delete(signInCodes)
        .where(and(ofAddress, eq(signInCodes.digest, digestOf(email, code))))
        .returning();
      if (!spent) {
        const left = MAX_GUESSES - guessed.guesses;
        refuseCode(left > 0 ? `Неверный код. Осталось попыток: ${left}` : 'Неверный код. Запросите новый');
      }
      return { version: spent.consentVersion, givenAt: spent.requestedAt };
    },

    async forgetExpired() {
      await db.delete(signInCodes).where(lte(signInCodes.requestedAt, oldestValid()));
    },
  };
}
