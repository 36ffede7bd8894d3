import { z } from 'zod';

export const notificationsEnvironment = z.object({});

export type NotificationsConfig = z.output<typeof notificationsEnvironment>;
