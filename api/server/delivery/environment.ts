import { z } from 'zod';

export const deliveryEnvironment = z.object({});

export type DeliveryConfig = z.output<typeof deliveryEnvironment>;
