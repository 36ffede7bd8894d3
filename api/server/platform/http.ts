import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, errorReply } from '@/api/contract/errors';
import { API_PREFIX, type ParsedInput, type Route, type RouteOutput } from '@/api/contract/route';

export interface User {
  id: string;
  email: string;
  role: 'buyer' | 'manager';
  sessionId: string;
}

export interface UploadedFile {
  bytes: Buffer;
  filename: string;
}

export interface FileReply {
  bytes: Uint8Array;
  contentType: string;
  filename: string;
  /** Save the file instead of showing it. */
  download?: boolean;
  cacheControl?: string;
}

export type Call<R extends Route> = ParsedInput<R> & {
  request: FastifyRequest;
  reply: FastifyReply;
} & (R extends {
    access: 'public';
  }
    ? unknown
    : { user: User }) &
  (R extends { upload: string } ? { file: UploadedFile } : unknown);

type Result<R extends Route> = R['response'] extends 'file' ? FileReply : RouteOutput<R>;

export type Authenticator = (accessToken: string) => Promise<User | null>;

export interface Http {
  /** Serves a route of the contract: checks its access, then its input, and keeps the reply to its schema. */
  handle<R extends Route>(route: R, handler: (call: Call<R>) => Promise<Result<R>> | Result<R>): void;
  useAuthenticator(authenticator: Authenticator): void;
  /** Every route that is served. */
  routes: Route[];
  /** For what the contract cannot describe: the website. */
  server: FastifyInstance;
}

async function readUpload(request: FastifyRequest, field: string): Promise<UploadedFile> {
  const missing = new ApiError('invalid_input', `Приложите файл в поле «${field}»`);
  try {
    const part = request.isMultipart() ? await request.file() : undefined;
    if (part?.fieldname !== field) throw missing;
    return { bytes: await part.toBuffer(), filename: part.filename };
  } catch (error) {
    // The parser reports a truncated or malformed form as a plain error.
    throw error instanceof Error && 'statusCode' in error ? error : missing;
  }
}

function sendFile(reply: FastifyReply, file: FileReply): FastifyReply {
  const name = encodeURIComponent(file.filename.toWellFormed()).replace(/['()*]/g, '_');
  return reply
    .type(file.contentType)
    .header('content-disposition', `${file.download ? 'attachment' : 'inline'}; filename*=UTF-8''${name}`)
    .header('cache-control', file.cacheControl ?? 'no-store')
    .send(file.bytes);
}

function describe(route: Route): object {
  const { params, query: querystring, headers, body, upload, response } = route;
  const input = Object.entries({ params, querystring, headers, body }).filter(([, schema]) => schema);
  return {
    ...Object.fromEntries(input),
    summary: route.summary,
    tags: [route.path.split('/')[1]],
    security: route.access === 'public' ? [] : [{ session: [] }],
    ...(upload && {
      consumes: ['multipart/form-data'],
      description: `The file is the form field \`${upload}\`.`,
    }),
    response: { ...(response !== 'file' && { 200: response }), default: errorReply },
  };
}

export function createHttp(server: FastifyInstance): Http {
  const routes: Route[] = [];
  const users = new WeakMap<FastifyRequest, User>();
  let authenticate: Authenticator | undefined;

  async function admit(request: FastifyRequest, { access = 'user' }: Route): Promise<void> {
    if (access === 'public') return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const user = token && (await authenticate?.(token));
    if (!user) throw new ApiError('unauthorized', 'Войдите, чтобы продолжить');
    if (access === 'manager' && user.role !== 'manager') {
      throw new ApiError('forbidden', 'Этот раздел только для менеджеров');
    }
    users.set(request, user);
  }

  return {
    server,
    routes,
    useAuthenticator(authenticator) {
      authenticate = authenticator;
    },
    handle(route, handler) {
      routes.push(route);
      server.route({
        method: route.method,
        url: API_PREFIX + route.path,
        schema: describe(route),
        onRequest: (request) => admit(request, route),
        async handler(request, reply) {
          const { params, query, headers, body } = request;
          const file = route.upload && (await readUpload(request, route.upload));
          const call = { params, query, headers, body, file, user: users.get(request), request, reply };
          const result = await handler(call as unknown as Call<typeof route>);
          if (route.response === 'file') return sendFile(reply, result as FileReply);
          return reply.header('cache-control', 'no-store').send(result);
        },
      });
    },
  };
}
