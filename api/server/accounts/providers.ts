import { z } from 'zod';
import type { IdentityProvider } from '@/api/contract/accounts';
import { ApiError } from '@/api/contract/errors';
import type { JWTVerifyGetKey } from 'jose';
import type { AccountsConfig } from './environment';

export interface Identity {
  subject: string;
  /** The provider's word only. It fills the form, and proves nothing. */
  email: string | null;
}

export interface Provider {
  provider: IdentityProvider;
  clientIds: Record<'web' | 'ios' | 'android', string | undefined>;
  authorizationEndpoint: string;
  tokenEndpoint: string;
  /** Null when the token is not genuine, or was issued to another app. */
  identify(token: string): Promise<Identity | null>;
}

const TIMEOUT_MS = 5000;

function providerIsDown(): ApiError {
  return new ApiError('unavailable', 'Сервис входа не отвечает. Войдите по коду из письма');
}

const yandexProfile = z.object({
  id: z.string(),
  client_id: z.string(),
  default_email: z.string().nullish(),
});

function yandex(config: AccountsConfig): Provider {
  const clientId = config.YANDEX_CLIENT_ID;
  return {
    provider: 'yandex',
    clientIds: { web: clientId, ios: clientId, android: clientId },
    authorizationEndpoint: `${config.YANDEX_OAUTH_URL}/authorize`,
    tokenEndpoint: `${config.YANDEX_OAUTH_URL}/token`,
    async identify(token) {
      if (!/^[!-~]+$/.test(token)) return null;
      try {
        const response = await fetch(`${config.YANDEX_PROFILE_URL}?format=json`, {
          headers: { authorization: `OAuth ${token}` },
          signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        if (response.status === 401) return null;
        const profile = yandexProfile.parse(await response.json());
        return profile.client_id === clientId
          ? { subject: profile.id, email: profile.default_email ?? null }
          : null;
      } catch {
        throw providerIsDown();
      }
    },
  };
}

function google(config: AccountsConfig): Provider {
  const clientIds = {
    web: config.GOOGLE_WEB_CLIENT_ID,
    ios: config.GOOGLE_IOS_CLIENT_ID,
    android: config.GOOGLE_ANDROID_CLIENT_ID,
  };
  let keys: JWTVerifyGetKey | undefined;
  return {
    provider: 'google',
    clientIds,
    authorizationEndpoint: config.GOOGLE_AUTHORIZATION_URL,
    tokenEndpoint: config.GOOGLE_TOKEN_URL,
    async identify(token) {
      const { createRemoteJWKSet, errors, jwtVerify } = await import('jose');
      keys ??= createRemoteJWKSet(new URL(config.GOOGLE_KEYS_URL), { timeoutDuration: TIMEOUT_MS });
      try {
        const { payload } = await jwtVerify<{ sub: string; email?: string }>(token, keys, {
          algorithms: ['RS256'],
          issuer: ['accounts.google.com', 'https://accounts.google.com'],
          audience: Object.values(clientIds).filter((id) => id !== undefined),
          requiredClaims: ['sub', 'exp'],
        });
        return { subject: payload.sub, email: payload.email ?? null };
      } catch (error) {
        // jose reports a failed fetch of the keys as a timeout or with its generic code.
        const isBadToken = error instanceof errors.JOSEError && !/GENERIC|TIMEOUT/.test(error.code);
        if (isBadToken) return null;
        throw providerIsDown();
      }
    },
  };
}

export function configuredProviders(config: AccountsConfig): Provider[] {
  return [yandex(config), google(config)].filter(({ clientIds }) => Object.values(clientIds).some(Boolean));
}
