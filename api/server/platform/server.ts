import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, {
  LogController,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { MAX_UPLOAD_BYTES } from '@/api/contract/common';
import { ApiError, ERROR_STATUS } from '@/api/contract/errors';
import { API_PREFIX } from '@/api/contract/route';
import type { platformEnvironment } from './environment';
import { describeForLog, toRefusal } from './errors';
import { ZOD_SCHEMAS } from './zod-schemas';

const MAX_JSON_BYTES = 1024 * 1024;
// Long enough for a 20 MB photo on a weak mobile link.
const REQUEST_TIMEOUT_MS = 180_000;
const IDLE_SWEEP_MS = 100;

function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, fields, details } =
    toRefusal(error) ?? new ApiError('internal', 'Что-то сломалось на сервере. Повторите через минуту');
  const status = ERROR_STATUS[code];
  // The route's pattern, never its address: queries hold tax IDs and tokens.
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  void reply.status(status).send({ code, message, fields, details });
}

/** For what Node itself cannot parse, where there is no request to reply to. */
function refuseUnreadable({ code }: NodeJS.ErrnoException, socket: Socket): void {
  const { status, body } =
    code === 'HPE_HEADER_OVERFLOW'
      ? { status: 431, body: { code: 'too_large', message: 'Слишком большой запрос' } }
      : { status: 400, body: { code: 'invalid_input', message: 'Не удалось прочитать запрос' } };
  const json = JSON.stringify(body);
  const headers = `content-type: application/json; charset=utf-8\r\ncontent-length: ${Buffer.byteLength(json)}`;
  if (socket.writable)
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\nconnection: close\r\n\r\n${json}`,
    );
  socket.destroy();
}

export async function createServer(config: z.output<typeof platformEnvironment>): Promise<FastifyInstance> {
  const server = Fastify({
    logger: { level: config.LOG_LEVEL, serializers: { err: describeForLog }, stream: process.stderr },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: replyWithError,
    clientErrorHandler: refuseUnreadable,
    // A request that arrives on an open connection during shutdown is served, not refused in Fastify's words.
    return503OnClosing: false,
    schemaController: ZOD_SCHEMAS,
  });
  server.setErrorHandler(replyWithError);
  // A connection that was busy when shutdown began would otherwise hold it up for its whole keep-alive.
  server.addHook('preClose', async () => {
    const sweep = setInterval(() => server.server.closeIdleConnections(), IDLE_SWEEP_MS).unref();
    server.server.once('close', () => clearInterval(sweep));
  });

  await server.register(cookie);
  await server.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10 } });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Jaw shop API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  server.get(`${API_PREFIX}/openapi.json`, { schema: { hide: true } }, () => server.swagger());
  return server;
}
