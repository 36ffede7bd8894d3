import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '@/api/contract/errors';
import { API_PREFIX } from '@/api/contract/route';
import { packagePath } from './package-path';

const HASHED_FILE = /[.-][0-9a-f]{32}\./;

/** Security headers on every reply. `outsideUrls` are the only other origins that a page may call. */
export async function secureReplies(server: FastifyInstance, outsideUrls: string[]): Promise<void> {
  await server.register(helmet, {
    // A provider's sign-in window must be able to answer the page that opened it.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:', ...outsideUrls.map((url) => new URL(url).origin)],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  });
}

/** Serves the web build. Any other page address gets the app, whose router takes it from there. */
export async function serveWebsite(server: FastifyInstance): Promise<void> {
  await server.register(serveStatic, {
    root: packagePath('dist/web'),
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, file) {
      reply.header(
        'cache-control',
        HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  server.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!isPage || request.url.startsWith(`${API_PREFIX}/`))
      throw new ApiError('not_found', 'Такого адреса нет');
    return reply.sendFile('index.html');
  });
}
