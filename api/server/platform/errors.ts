import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { MAX_UPLOAD_BYTES } from '@/api/contract/common';
import { ApiError } from '@/api/contract/errors';

/** The value, or a 404. Another buyer's record is "not found" too. */
export function found<Value>(value: Value | null | undefined, message: string): Value {
  if (value === null || value === undefined) throw new ApiError('not_found', message);
  return value;
}

/** A failed query's own message lists its parameters, which are personal data. Its cause does not. */
function withoutQuery(error: unknown): Error & { code?: unknown } {
  const inner = error instanceof DrizzleQueryError ? error.cause : error;
  return inner instanceof Error ? inner : new Error(String(inner));
}

/** Other systems' errors quote what they were sent: addresses, names, phones, tax IDs, codes and tokens. */
function withoutPersonalData(message: string): string {
  return message
    .replace(/[^\s<"']+@[^\s>"']+/g, '[address]')
    .replace(/[\w-]{40,}/g, '[token]')
    .replace(/\d(?:[ ()-]{0,2}\d){5,}/g, '[number]')
    .replace(/\p{sc=Cyrl}(?:[^a-z]*\p{sc=Cyrl})?/giu, '[text]');
}

export function describeForLog(error: unknown): { type: string; message: string; stack: string } {
  const { name, message, stack = '', code, cause } = withoutQuery(error);
  const frames = stack.split('\n').filter((line) => /^\s+at /.test(line));
  return {
    type: typeof code === 'string' ? `${name} ${code}` : name,
    // Fetch says only that it failed, and its cause says why.
    message: withoutPersonalData(cause instanceof Error ? `${message}: ${cause.message}` : message),
    stack: frames.join('\n'),
  };
}

const MAX_REPORTED_FIELDS = 30;

// SQLSTATE classes 08, 53 and 57, and the driver's own words for a lost or unobtainable connection.
const LOST_DATABASE =
  /^(08|53|57)\w{3} |^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN) |Connection terminated|not queryable|trying to connect/;

export function shopUnavailable(): ApiError {
  return new ApiError('unavailable', 'Магазин временно недоступен. Повторите через минуту');
}

/** What the caller is told. Null for a fault of ours, of which they learn nothing. */
export function toRefusal(error: FastifyError): ApiError | null {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation
      .slice(0, MAX_REPORTED_FIELDS)
      .map(
        ({ instancePath, message = '' }) => [instancePath.slice(1).replaceAll('/', '.'), message] as const,
      );
    const [field, message] = issues[0] ?? ['', 'Проверьте введённые данные'];
    const fields = Object.fromEntries(issues.toReversed());
    return new ApiError('invalid_input', field ? `${message} (${field})` : message, { fields });
  }
  if (error.statusCode === 413) {
    const isFile = error.code === 'FST_REQ_FILE_TOO_LARGE';
    return new ApiError(
      'too_large',
      isFile ? `Файл больше ${MAX_UPLOAD_BYTES / 2 ** 20} МБ` : 'Слишком большой запрос',
    );
  }
  if (error.statusCode === 415)
    return new ApiError('unsupported_format', 'Такой формат запроса не поддерживается');
  if (error.statusCode && error.statusCode < 500)
    return new ApiError('invalid_input', 'Не удалось прочитать запрос');

  const { code, message } = withoutQuery(error);
  const failure = `${String(code)} ${message}`;
  if (/^22\w{3} /.test(failure))
    return new ApiError('invalid_input', 'В запросе недопустимый знак или число');
  if (/^(23503|23505|40P01) /.test(failure)) {
    return new ApiError('conflict', 'Данные только что изменились. Обновите экран и повторите');
  }
  return LOST_DATABASE.test(failure) ? shopUnavailable() : null;
}
