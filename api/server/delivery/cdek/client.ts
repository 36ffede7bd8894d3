import { z } from 'zod';
import type { CdekConfig } from '../environment';
import { asPdf, jsonOf, parseReply, send, throwIfFailed, type Reply } from '../transport/http';
import { createSession } from '../transport/session';

export const problems = z.array(z.object({ code: z.string(), message: z.string() })).nullish();

const failure = z.object({ errors: problems, requests: z.array(z.object({ errors: problems })).nullish() });
const token = z.object({ access_token: z.string().min(1), expires_in: z.coerce.number().default(3600) });

/** Under a success status, `requests[].errors` is the history of an order, and no failure of this call. */
export function problemOf(status: number, json: unknown): { code: string; message: string } | undefined {
  const { errors, requests } = failure.safeParse(json).data ?? {};
  return errors?.[0] ?? (status >= 400 ? requests?.flatMap((one) => one.errors ?? [])[0] : undefined);
}

export interface CdekClient {
  call<Data>(method: string, path: string, schema: z.ZodType<Data>, body?: object): Promise<Data>;
  /** Every page of a directory. */
  list<Item>(path: string, query: Record<string, string>, item: z.ZodType<Item>): Promise<Item[]>;
  download(path: string): Promise<Buffer>;
}

const PAGE_SIZE = 500;
const MAX_PAGES = 20;

export function createCdekClient(config: CdekConfig, timeoutMs: number): CdekClient {
  const checked = (reply: Reply, secret: string): Reply => {
    throwIfFailed(reply.status, problemOf(reply.status, jsonOf(reply)), [secret]);
    return reply;
  };

  const withToken = createSession(
    async () => {
      const body = new URLSearchParams({
        grant_type: 'client_credentials',
        client_id: config.CDEK_CLIENT_ID,
        client_secret: config.CDEK_CLIENT_SECRET,
      });
      const reply = await send(`${config.CDEK_URL}/v2/oauth/token`, { method: 'POST', body }, timeoutMs);
      // OAuth answers 400 to a wrong secret.
      throwIfFailed(reply.status === 400 ? 401 : reply.status, undefined, []);
      const { access_token, expires_in } = parseReply(token, jsonOf(reply));
      return { value: access_token, lifetimeMs: expires_in * 1000 };
    },
    (reply) => reply.status === 401 || problemOf(reply.status, jsonOf(reply))?.code === 'v2_token_expired',
  );

  async function request(method: string, path: string, body?: object): Promise<Reply> {
    let sentToken = '';
    const reply = await withToken((value) => {
      sentToken = value;
      const headers = {
        authorization: `Bearer ${value}`,
        ...(body && { 'content-type': 'application/json' }),
      };
      return send(config.CDEK_URL + path, { method, headers, body: body && JSON.stringify(body) }, timeoutMs);
    });
    return checked(reply, sentToken);
  }

  return {
    call: async (method, path, schema, body) => parseReply(schema, jsonOf(await request(method, path, body))),
    async list<Item>(path: string, query: Record<string, string>, item: z.ZodType<Item>) {
      const items: Item[] = [];
      for (let page = 0, pages = 1; page < Math.min(pages, MAX_PAGES); page += 1) {
        const search = new URLSearchParams({ ...query, page: String(page), size: String(PAGE_SIZE) });
        const reply = await request('GET', `${path}?${search}`);
        items.push(...parseReply(z.array(item), jsonOf(reply)));
        pages = Number(reply.headers.get('x-total-pages'));
      }
      return items;
    },
    download: async (path) => asPdf((await request('GET', path)).body),
  };
}
