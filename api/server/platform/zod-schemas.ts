import type { FastifyServerOptions } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Keeps a reply to its schema, which is compiled when it is first needed. */
function serializerCompiler({ schema }: { schema: z.ZodType }): (data: unknown) => Buffer {
  let compiled: z.ZodType | undefined;
  // As bytes, so that Cyrillic text is not encoded once for its length and again for the socket.
  return (data) => Buffer.from(JSON.stringify((compiled ??= z.compile(schema)).parse(data)));
}

/** Given as factories, so that Fastify never loads its own JSON Schema compilers. */
export const ZOD_SCHEMAS = {
  compilersFactory: { buildValidator: () => validatorCompiler, buildSerializer: () => serializerCompiler },
} as unknown as FastifyServerOptions['schemaController'];
