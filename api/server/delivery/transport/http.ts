import type { z } from 'zod';
import { CarrierError, type Answer } from '../carrier';

export interface Reply {
  status: number;
  headers: Headers;
  body: Buffer;
}

export async function send(url: string, init: RequestInit, timeoutMs: number): Promise<Reply> {
  try {
    // A redirect would carry our credentials away. With `redirect: 'error'`, Node can lose the body's timeout.
    const response = await fetch(url, {
      ...init,
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.status >= 300 && response.status < 400)
      throw new Error('The carrier redirected the request');
    return { status: response.status, headers: response.headers, body };
  } catch (error) {
    // The original is dropped, since fetch quotes a malformed header's value.
    const { name, cause } = error as Error & { cause?: { code?: string } };
    if (name === 'TimeoutError')
      throw new CarrierError('unknown', 'Перевозчик не ответил вовремя', 'timeout');
    if (/^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN)$/.test(cause?.code ?? '')) {
      throw new CarrierError('unavailable', 'Нет связи с перевозчиком', 'no_connection');
    }
    throw new CarrierError('unknown', 'Связь с перевозчиком прервалась', 'connection_lost');
  }
}

/** Undefined when the body is no JSON. */
export function jsonOf({ body }: Reply): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    return undefined;
  }
}

export function badReply(): CarrierError {
  return new CarrierError('unknown', 'Перевозчик прислал непонятный ответ', 'bad_reply');
}

export function badCredentials(): CarrierError {
  return new CarrierError('unavailable', 'Перевозчик не принял ключи доступа магазина', 'credentials');
}

export function parseReply<Data>(schema: z.ZodType<Data>, json: unknown): Data {
  const result = schema.safeParse(json);
  if (!result.success) throw badReply();
  return result.data;
}

export function asPdf(file: Buffer): Buffer {
  if (file.subarray(0, 5).toString() !== '%PDF-') throw badReply();
  return file;
}

/** Throws for an error status, or for the `problem` that the carrier described in a reply of any status. */
export function throwIfFailed(
  status: number,
  problem: { code: string; message: string } | undefined,
  secrets: readonly string[],
): void {
  if (status === 401 || status === 403) throw badCredentials();
  if (status === 429) throw new CarrierError('unavailable', 'Исчерпан лимит запросов к перевозчику', 'quota');
  if (problem && status < 500) {
    const hide = (text: string) => secrets.reduce((rest, secret) => rest.replaceAll(secret, '***'), text);
    throw new CarrierError('refused', hide(problem.message).slice(0, 300), hide(problem.code).slice(0, 80));
  }
  if (status >= 300) throw new CarrierError('unknown', `Сбой у перевозчика (${status})`, `http_${status}`);
}

/** Runs the steps before a booking is sent. However they fail, nothing was booked. */
export async function beforehand<Result>(steps: Promise<Result>): Promise<Result> {
  try {
    return await steps;
  } catch (error) {
    if (!(error instanceof CarrierError) || error.failure !== 'unknown') throw error;
    throw new CarrierError('unavailable', error.message, error.code);
  }
}

export function isRefusal(error: unknown): error is CarrierError {
  return error instanceof CarrierError && error.failure === 'refused';
}

/** A refusal that an adapter has put into words for the buyer. */
export function cannotCarry(reason: string): CarrierError {
  return new CarrierError('refused', reason, 'cannot_carry');
}

/** A refusal in the carrier's own words may be about our account, so it leaves the price to a manager. */
export function answerToRefusal(error: unknown): Answer {
  if (!isRefusal(error)) throw error;
  return error.code === 'cannot_carry'
    ? { kind: 'refused', reason: error.message }
    : { kind: 'no_price', reason: `Перевозчик не рассчитал цену: ${error.message}` };
}
