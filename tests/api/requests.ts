import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Route } from '@/api/contract/route';
import { COMPANY } from '@/tests/support/ordering';
import { DOOR, RECIPIENT } from '@/tests/support/parcels';

export type Request = Record<string, any>;
export type Path = string[];

/** Text for the fields whose rules a schema cannot state. */
const TEXTS: Record<string, string> = {
  ...COMPANY,
  ...RECIPIENT,
  line: DOOR.line,
  email: 'someone@zavod.example',
  docEmail: 'someone@zavod.example',
  to: 'someone@zavod.example',
  city: 'Екатеринбург',
  postalCode: '620078',
  kladrId: '6600000100000',
  code: '123456',
  bolt: 'M12',
  token: 'some-token',
};
const FORMATS: Record<string, string> = { date: '2027-02-01', 'date-time': '2027-02-01T09:00:00Z' };
const VARIANTS = [0, 1, 2];

function example(schema: any, name: string, variant: number, idFor: (name: string) => string): unknown {
  const pick = (choices: any[]) => choices[variant % choices.length];
  const inner = (part: any, partName = name) => example(part, partName, variant, idFor);
  const branches = (schema.anyOf ?? schema.oneOf)?.filter(({ type }) => type !== 'null');
  if (branches) return inner(pick(branches));
  if ('const' in schema) return schema.const;
  if (schema.enum) return pick(schema.enum);
  if (schema.format === 'uuid') return idFor(name);
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([key, part]) => [key, inner(part, key)]),
      );
    case 'array':
      return [inner(schema.items)];
    case 'boolean':
      return pick([false, true]);
    case 'integer':
    case 'number':
      return Math.min(Math.max(schema.minimum ?? 1, 1), schema.maximum ?? Infinity);
    default:
      return FORMATS[schema.format] ?? TEXTS[name] ?? 'Текст';
  }
}

const PARTS = ['params', 'query', 'headers', 'body'] as const;

/** Requests with every field filled, that differ in their choices. `ids` are the caller's own, by name. */
export function examplesOf(route: Route, ids: Record<string, string>): Request[] {
  const subject = /([\w-]+)\/:id/.exec(route.path)?.[1] ?? '';
  const unknownId = randomUUID();
  const requests = VARIANTS.map((variant) =>
    PARTS.filter((part) => route[part]).map((part) => {
      const idFor = (name: string) => ids[part === 'params' && name === 'id' ? subject : name] ?? unknownId;
      const schema = z.toJSONSchema(route[part]!, { io: 'input', unrepresentable: 'any' });
      const value = example(schema, part, variant, idFor);
      // A header holds no Cyrillic.
      return [
        part,
        part === 'headers' ? JSON.parse(JSON.stringify(value).replaceAll('Текст', unknownId)) : value,
      ];
    }),
  );
  return [...new Set(requests.map((parts) => JSON.stringify(Object.fromEntries(parts))))].map((text) =>
    JSON.parse(text),
  );
}

/** Whether a request gets past the route's schemas, to its handler. */
export const isWellFormed = (route: Route, request: Request): boolean =>
  PARTS.every((part) => route[part]?.safeParse(request[part]).success ?? true);

/** Every value inside a request, at any depth. */
export function valuesIn(value: unknown, path: Path = []): { path: Path; value: unknown }[] {
  const children = value && typeof value === 'object' ? Object.entries(value) : [];
  return children.flatMap(([key, child]) => [
    { path: [...path, key], value: child },
    ...valuesIn(child, [...path, key]),
  ]);
}

export function replacing(request: Request, path: Path, value: unknown): Request {
  const copy = structuredClone(request);
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)!] = value;
  return copy;
}
