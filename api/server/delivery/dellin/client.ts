import { z } from 'zod';
import { DAY_MS } from '@/utils/moscow-time';
import type { DellinConfig } from '../environment';
import { badReply, jsonOf, parseReply, send, throwIfFailed, type Reply } from '../transport/http';
import { createSession } from '../transport/session';
import { idText } from '../transport/values';

const errorList = z.array(
  z.object({ code: idText, title: z.string().nullish(), detail: z.string().nullish() }),
);
const envelope = z.object({
  metadata: z.object({ status: z.coerce.number() }).nullish().catch(null),
  errors: z.unknown().optional(),
});
const login = z.object({ data: z.object({ sessionID: z.string().min(1) }) });

/** `errors` is a list, a string or a keyed object. */
function problemOf(errors: unknown): { code: string; message: string } | undefined {
  const listed = errorList.safeParse(errors).data;
  const message = listed
    ? listed.map(({ code, title, detail }) => detail || title || code).join('; ')
    : Object.values(typeof errors === 'string' ? [errors] : (errors ?? {})).join('; ');
  return message ? { code: listed?.[0]?.code ?? 'error', message } : undefined;
}

/** The real status can be inside a reply of HTTP 200. */
function verdictOf(reply: Reply): { status: number; problem: ReturnType<typeof problemOf> } {
  const { metadata, errors } = envelope.safeParse(jsonOf(reply)).data ?? {};
  const isUnauthorized = reply.body.length < 500 && /\bUnauthorized\b/.test(reply.body.toString());
  const status = isUnauthorized ? 401 : Math.max(reply.status, metadata?.status ?? 0);
  return { status, problem: problemOf(errors) };
}

export interface DellinClient {
  call<Data>(path: string, schema: z.ZodType<Data>, body?: object): Promise<Data>;
  /** A file that a reply links to. */
  download<Data>(url: string, schema: z.ZodType<Data>): Promise<Data>;
}

export function createDellinClient(config: DellinConfig, timeoutMs: number): DellinClient {
  const post = (path: string, body: object): Promise<Reply> =>
    send(
      config.DELLIN_URL + path,
      {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ appkey: config.DELLIN_APP_KEY, ...body }),
      },
      timeoutMs,
    );

  function read<Data>(reply: Reply, schema: z.ZodType<Data>, secret = config.DELLIN_TOKEN): Data {
    const { status, problem } = verdictOf(reply);
    throwIfFailed(status, problem, [config.DELLIN_APP_KEY, secret]);
    return parseReply(schema, jsonOf(reply));
  }

  const withSession = createSession(
    async () => {
      const { data } = read(await post('/v4/auth/login.json', { pat: config.DELLIN_TOKEN }), login);
      return { value: data.sessionID, lifetimeMs: 30 * DAY_MS };
    },
    (reply) => verdictOf(reply).status === 401,
  );

  return {
    async call(path, schema, body) {
      let sessionID = '';
      const reply = await withSession((value) => post(path, { ...body, sessionID: (sessionID = value) }));
      return read(reply, schema, sessionID);
    },
    async download(url, schema) {
      const { origin, hostname, protocol } = new URL(url);
      const isDellin = protocol === 'https:' && hostname.endsWith('.dellin.ru');
      if (!isDellin && origin !== new URL(config.DELLIN_URL).origin) throw badReply();
      return read(await send(url, {}, timeoutMs), schema);
    },
  };
}
