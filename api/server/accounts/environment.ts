import { z } from 'zod';
import { commaList, httpUrl } from '../platform/environment';

export const accountsEnvironment = z.object({
  SIGN_IN_CODES_PER_IP: z.coerce.number().int().positive().default(600),
  SIGN_IN_EMAIL_DOMAINS: commaList.optional(),
  LEGAL_DIR: z.string().optional(),
  YANDEX_CLIENT_ID: z.string().optional(),
  YANDEX_OAUTH_URL: httpUrl.default('https://oauth.yandex.ru'),
  YANDEX_PROFILE_URL: httpUrl.default('https://login.yandex.ru/info'),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
  GOOGLE_AUTHORIZATION_URL: httpUrl.default('https://accounts.google.com/o/oauth2/v2/auth'),
  GOOGLE_TOKEN_URL: httpUrl.default('https://oauth2.googleapis.com/token'),
  GOOGLE_KEYS_URL: httpUrl.default('https://www.googleapis.com/oauth2/v3/certs'),
});

export type AccountsConfig = z.output<typeof accountsEnvironment>;
