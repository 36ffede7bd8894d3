import { z } from 'zod';
import { httpUrl, optionalService, type Variables } from '../platform/environment';

const cdek = z.object({
  CDEK_CLIENT_ID: z.string(),
  CDEK_CLIENT_SECRET: z.string(),
  CDEK_URL: httpUrl
    .refine((url) => !/\.edu\.cdek\.ru/i.test(url), 'is the sandbox, whose prices and points are not real')
    .default('https://api.cdek.ru'),
});

const dellin = z.object({
  DELLIN_APP_KEY: z.string(),
  DELLIN_TOKEN: z.string(),
  DELLIN_URL: httpUrl.default('https://api.dellin.ru'),
});

const pochta = z.object({
  POCHTA_TOKEN: z.string(),
  POCHTA_USER_KEY: z.string(),
  POCHTA_TRACKING_LOGIN: z.string(),
  POCHTA_TRACKING_PASSWORD: z.string(),
  POCHTA_DAILY_CALLS: z.coerce.number().int().min(1).default(1000),
  POCHTA_DAILY_TRACKING_CALLS: z.coerce.number().int().min(1).default(100),
  POCHTA_URL: httpUrl.default('https://otpravka-api.pochta.ru'),
  POCHTA_TRACKING_URL: httpUrl.default('https://tracking.russianpost.ru/rtm34'),
});

const PARTS = {
  shared: z.object({ CARRIER_TIMEOUT_MS: z.coerce.number().int().min(50).default(20_000) }),
  cdek: optionalService(cdek),
  dellin: optionalService(dellin),
  pochta: optionalService(pochta),
};

/** Every part reads the same variables, and a problem is reported under the variable's own name. */
export const deliveryEnvironment = z.custom<Variables>().transform((given, context) => {
  const result = z
    .object(PARTS)
    .safeParse(
      { shared: given, cdek: given, dellin: given, pochta: given },
      { error: z.locales.en().localeError },
    );
  for (const { path, message } of result.error?.issues ?? []) {
    context.addIssue({ code: 'custom', path: path.slice(1), message });
  }
  return result.data ?? z.NEVER;
});

export type DeliveryConfig = z.output<typeof deliveryEnvironment>;
export type CdekConfig = z.output<typeof cdek>;
export type DellinConfig = z.output<typeof dellin>;
export type PochtaConfig = z.output<typeof pochta>;
