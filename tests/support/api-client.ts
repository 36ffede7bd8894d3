import { ApiError } from '@/api/contract/errors';
import { routeUrl, type Route, type RouteInput, type RouteOutput } from '@/api/contract/route';

type Input<R extends Route> = Partial<RouteInput<R>> & { file?: Uint8Array; filename?: string };

/** Calls the contract's routes over HTTP. A refusal rejects with its ApiError. */
export function apiClient(origin: string, accessToken?: string) {
  function send(route: Route, { params, query, headers, body, file, filename = 'photo.jpg' }: any = {}) {
    const form = file && new FormData();
    form?.append(route.upload, new Blob([file]), filename);
    return fetch(origin + routeUrl(route, { params, query }), {
      method: route.method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: form ?? JSON.stringify(body),
    });
  }

  async function call<R extends Route>(route: R, input?: Input<R>): Promise<RouteOutput<R>> {
    const response = await send(route, input);
    const reply = await response.json();
    if (!response.ok) throw new ApiError(reply.code, reply.message, reply);
    return reply;
  }

  /** The bytes behind a link that the server gave. */
  async function download(link: string) {
    const response = await fetch(new URL(link, origin));
    if (!response.ok) throw new Error(`${link} answered ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  }

  return { call, send, download };
}
