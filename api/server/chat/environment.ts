import { z } from 'zod';
import { httpUrl, optionalService } from '../platform/environment';

export const languageModelEnvironment = optionalService(
  z.object({
    /** What stands before `/chat/completions`. */
    LLM_URL: httpUrl,
    LLM_MODEL: z.string(),
    LLM_API_KEY: z.string().optional(),
    LLM_AUTH_SCHEME: z.enum(['Bearer', 'Api-Key']).default('Bearer'),
    LLM_PROJECT: z.string().optional(),
    LLM_TIMEOUT_MS: z.coerce.number().int().min(100).max(20_000).default(6000),
  }),
);

export type LanguageModelConfig = NonNullable<z.output<typeof languageModelEnvironment>>;
