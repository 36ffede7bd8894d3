import { z } from 'zod';
import type { PochtaConfig } from '../environment';
import { asPdf, jsonOf, parseReply, send, throwIfFailed, type Reply } from '../transport/http';
import { idText } from '../transport/values';

const failure = z.object({ code: idText, desc: z.string(), 'sub-code': z.string().nullish() });
// A gateway's error, which arrives under HTTP 200.
const disguised = z.object({ status: z.int().min(400), error: z.string() });

export interface PochtaClient {
  call<Data>(method: string, path: string, schema: z.ZodType<Data>, body?: object): Promise<Data>;
  download(path: string): Promise<Buffer>;
}

export function createPochtaClient(config: PochtaConfig, timeoutMs: number): PochtaClient {
  const { POCHTA_URL, POCHTA_TOKEN, POCHTA_USER_KEY } = config;
  const keys = {
    authorization: `AccessToken ${POCHTA_TOKEN}`,
    'x-user-authorization': `Basic ${POCHTA_USER_KEY}`,
  };

  async function request(method: string, path: string, body?: object): Promise<Reply> {
    const headers = { ...keys, ...(body && { 'content-type': 'application/json;charset=UTF-8' }) };
    const reply = await send(
      POCHTA_URL + path,
      { method, headers, body: body && JSON.stringify(body) },
      timeoutMs,
    );
    const json = jsonOf(reply);
    const { data } = failure.safeParse(json);
    const problem = data && { code: data['sub-code'] ?? data.code, message: data.desc };
    throwIfFailed(disguised.safeParse(json).data?.status ?? reply.status, problem, [
      POCHTA_TOKEN,
      POCHTA_USER_KEY,
    ]);
    return reply;
  }

  return {
    call: async (method, path, schema, body) => parseReply(schema, jsonOf(await request(method, path, body))),
    download: async (path) => asPdf((await request('GET', path)).body),
  };
}
