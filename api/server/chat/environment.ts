import { z } from 'zod';

export const chatEnvironment = z.object({});

export type ChatConfig = z.output<typeof chatEnvironment>;
