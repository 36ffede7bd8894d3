import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';
import { ApiError } from '@/api/contract/errors';
import { httpUrl, optionalService } from './environment';

export const dadataEnvironment = optionalService(
  z.object({
    DADATA_API_KEY: z.string(),
    DADATA_URL: httpUrl.default('https://suggestions.dadata.ru/suggestions/api/4_1/rs'),
  }),
);

/** DaData's suggestions, of companies and of addresses. Any failure refuses with a 503. */
export interface Dadata {
  suggest<Item>(
    path: string,
    body: { query: string; [option: string]: unknown },
    item: z.ZodType<Item>,
  ): Promise<Item[]>;
}

const TIMEOUT_MS = 4000;
const MAX_QUERY_LENGTH = 300;

export function createDadata(
  config: NonNullable<z.output<typeof dadataEnvironment>>,
  log: FastifyBaseLogger,
): Dadata {
  return {
    async suggest(path, body, item) {
      try {
        const response = await fetch(config.DADATA_URL + path, {
          method: 'POST',
          headers: {
            accept: 'application/json',
            authorization: `Token ${config.DADATA_API_KEY}`,
            'content-type': 'application/json',
          },
          body: JSON.stringify({ ...body, query: body.query.slice(0, MAX_QUERY_LENGTH) }),
          signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        const text = await response.text();
        // The body of a 403 can echo the key, so only the status is logged.
        if (!response.ok) throw new Error(`DaData answered ${response.status}`);
        return z.object({ suggestions: z.array(item) }).parse(JSON.parse(text)).suggestions;
      } catch (err) {
        log.warn({ err }, 'DaData failed');
        throw new ApiError('unavailable', 'Подсказки сейчас недоступны. Заполните поля вручную');
      }
    },
  };
}
