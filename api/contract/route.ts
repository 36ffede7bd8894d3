import { z } from 'zod';

/** Who may call a route. A route that names none needs a session. */
export type Access = 'public' | 'user' | 'manager';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  access?: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Lower-case header names. */
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** The multipart field that holds the route's one file. Other input goes in `params` or `query`. */
  upload?: string;
  /** The JSON reply, or `'file'` for bytes. Fields that the schema omits never leave the server. */
  response: z.ZodType | 'file';
}

export function route<const R extends Route>(definition: R): R {
  return definition;
}

export type InputPart = 'params' | 'query' | 'headers' | 'body';

/** What a caller sends. */
export type RouteInput<R extends Route> = { [Part in keyof R & InputPart]: z.input<R[Part]> };

/** The same after validation, as a handler sees it. */
export type ParsedInput<R extends Route> = { [Part in keyof R & InputPart]: z.output<R[Part]> };

export type RouteOutput<R extends Route> = R['response'] extends z.ZodType ? z.output<R['response']> : never;

export const API_PREFIX = '/api';

/** The route's address from the server's root. Empty query values are left out and arrays repeat their key. */
export function routeUrl({ path }: Route, input: { params?: object; query?: object } = {}): string {
  const params: Record<string, unknown> = { ...input.params };
  const filled = path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(String(params[name])));
  const query = Object.entries(input.query ?? {})
    .flatMap(([key, value]) => [value].flat().map((item: unknown) => [key, item] as const))
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
    .join('&');
  return `${API_PREFIX}${filled}${query && `?${query}`}`;
}
