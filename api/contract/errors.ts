import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  wrong_code: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  cart_empty: 409,
  total_changed: 409,
  out_of_stock: 409,
  quote_expired: 409,
  points_exceeded: 409,
  too_many_unpaid_orders: 409,
  too_large: 413,
  unsupported_format: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReply = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** Russian, and fit to show as it is. */
  message: z.string(),
  /** A message for each refused input field, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  details: z.unknown().optional(),
});

export type ErrorReply = z.infer<typeof errorReply>;

/** An expected refusal: thrown by the server's rules, and again by the client that receives it. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly fields: ErrorReply['fields'];
  readonly details: unknown;

  constructor(code: ErrorCode, message: string, extra: Pick<ErrorReply, 'fields' | 'details'> = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = extra.fields;
    this.details = extra.details;
  }
}
