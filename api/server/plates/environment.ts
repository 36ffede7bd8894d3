import { z } from 'zod';

export const platesEnvironment = z.object({});

export type PlatesConfig = z.output<typeof platesEnvironment>;
