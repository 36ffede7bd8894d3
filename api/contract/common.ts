import { z } from 'zod';

z.config(z.locales.ru());
// The website's content security policy forbids the code generation that speeds zod up on the server.
if (typeof document !== 'undefined') z.config({ jitless: true });

export const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;

export const id = z.uuid().toLowerCase();
export const idParams = z.object({ id });

/** Money is whole kopecks, VAT included. */
export const kopecks = z.int().nonnegative();

/** A moment as ISO 8601 in UTC. */
export const timestamp = z.iso.datetime();

/** A Moscow calendar day, `2027-01-11`. */
export const day = z.iso.date();

export function optionalText(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Не больше ${maxLength} знаков`);
}

export function requiredText(maxLength: number, whenEmpty = 'Заполните это поле'): z.ZodString {
  return optionalText(maxLength).min(1, whenEmpty);
}

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Слишком длинный адрес')
  .regex(z.regexes.html5Email, 'Введите адрес вида name@zavod.ru');

/** A yes or no in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()]);

export const pageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(1000).default(24),
  offset: z.coerce.number<number>().int().min(0).max(1_000_000).default(0),
});

export function listOf<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

/** A list that is read a page at a time. `total` counts all pages. */
export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; total: z.ZodInt }> {
  return listOf(item).extend({ total: z.int() });
}

/** The reply of a command that has nothing to report. */
export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;
