import { z } from 'zod';
import { sellerInput } from '@/api/contract/settings';

export type Variables = Record<string, string | undefined>;

/** A mistake in the operator's settings or command: its message is all that they need to see. */
export class OperatorError extends Error {}

export const httpUrl = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

export const commaList = z.string().transform((list) => list.split(/[\s,]+/).filter(Boolean));

/** Parses each part's variables, and names everything that is missing or wrong at once. */
export function readEnvironment<Schemas extends Record<string, z.ZodType>>(
  schemas: Schemas,
  variables: Variables,
): { [Part in keyof Schemas]: z.output<Schemas[Part]> } {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value?.trim()));
  const problems = new Set<string>();
  const parts = Object.entries(schemas).map(([part, schema]) => {
    const result = schema.safeParse(given, { error: z.locales.en().localeError });
    for (const { path, message } of result.error?.issues ?? []) {
      const name = String(path[0] ?? part);
      problems.add(name in given || path.length === 0 ? `${name}: ${message}` : `${name} is not set`);
    }
    return [part, result.data];
  });
  if (problems.size > 0) throw new OperatorError(['Check these settings:', ...problems].join('\n  '));
  return Object.fromEntries(parts) as { [Part in keyof Schemas]: z.output<Schemas[Part]> };
}

/** The variables of an optional service: null when none is set, and all of them checked when any is. */
export function optionalService<Schema extends z.ZodObject>(
  schema: Schema,
): z.ZodType<z.output<Schema> | null> {
  return z.preprocess(
    (given: Variables) => (Object.keys(schema.shape).some((name) => name in given) ? given : null),
    schema.nullable(),
  );
}

const addressOrRange = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'expected IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
);

export const platformEnvironment = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrl,
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(16),
  DATA_DIR: z.string().default('.data'),
  SECRET_KEY: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().optional(),
  TRUSTED_PROXIES: commaList.pipe(z.array(addressOrRange)).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  CRASH_REPORT_DSN: z.url().optional(),
});

export const s3Environment = optionalService(
  z.object({
    S3_BUCKET_URL: httpUrl,
    S3_REGION: z.string().default('ru-central1'),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
  }),
);

const sellerVariable = (field: PropertyKey): string =>
  `SELLER_${String(field).replace(/[A-Z]/g, '_$&').toUpperCase()}`;

/** `SELLER_NAME`, `SELLER_BANK_NAME` and so on, under the rules of the back office's form. */
export const sellerEnvironment = z.custom<Variables>().transform((given, context) => {
  const fields = Object.keys(sellerInput.shape).map((field) => [field, given[sellerVariable(field)]]);
  const result = sellerInput.safeParse(Object.fromEntries(fields));
  for (const { path, message } of result.error?.issues ?? []) {
    context.addIssue({ code: 'custom', path: path.map(sellerVariable), message });
  }
  return result.data ?? z.NEVER;
});
