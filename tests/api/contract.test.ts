import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { accountRoutes } from '@/api/contract/accounts';
import { errorReply } from '@/api/contract/errors';
import { routeUrl, type Route } from '@/api/contract/route';
import { addBusyBuyer, rowsOf } from '@/tests/support/full-shop';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { examplesOf, isWellFormed, replacing, valuesIn } from './requests';

const MARK = 'secret-of-the-owner';
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const MALFORMED_PER_ROUTE = 16;
const SLOW = { timeout: 300_000 };

const shop = await shopForThisFile();
const { routes } = shop.platform.http;
const manager = await shop.signInManager();
const stranger = await addBusyBuyer(shop, 'stranger');
const before = await rowsOf(shop);
const owner = await addBusyBuyer(shop, MARK);
const after = await rowsOf(shop);

const idsIn = (...tables: string[][]) => new Set(tables.flat().join().match(UUID));
const { products, sessions } = after;
const notOwners = idsIn(
  ...Object.values(before),
  products!,
  sessions!.filter((row) => !row.includes(owner.id)),
);
/** Every id that the owner's doings left anywhere in the database, but for the catalog's. */
const ownersIds = [...idsIn(...Object.values(after))].filter((id) => !notOwners.has(id));

const nameOf = ({ method, path }: Route) => `${method} ${path}`;
// Erasure would end the caller's session. Deletions come last, so that the records serve the other calls first.
const callable = routes
  .filter((route) => route !== accountRoutes.eraseAccount)
  .toSorted((one, other) => Number(one.method === 'DELETE') - Number(other.method === 'DELETE'));
const buyersRoutes = callable.filter(({ access }) => access !== 'manager');

async function answer(caller, route: Route, request: object) {
  const response = await caller.send(route, request);
  return {
    status: response.status,
    text: await response.text(),
    call: `${nameOf(route)} ${JSON.stringify(request)}`,
  };
}

test('every route of the contract is served, and described in OpenAPI', async () => {
  const modules = import.meta.glob(['../../api/contract/*.ts', '!**/*.test.ts'], { eager: true });
  const declared = Object.values(modules)
    .flatMap((exported) => Object.entries(exported as object))
    .flatMap(([name, value]) => (name.endsWith('Routes') ? Object.values<Route>(value) : []));
  expect(routes.map(nameOf)).toEqual(expect.arrayContaining(declared.map(nameOf)));

  const { paths } = await (await fetch(`${shop.url}/api/openapi.json`)).json();
  const undescribed = routes.filter(
    ({ method, path }) => !paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`]?.[method.toLowerCase()],
  );
  expect(undescribed.map(nameOf)).toEqual([]);
});

test('a guest is refused on every private route, and a buyer on every office route', async () => {
  for (const route of routes) {
    const isOffice = route.path.startsWith('/office');
    expect(route.access === 'manager', nameOf(route)).toBe(isOffice);
    if (route.access === 'public') continue;
    const [request] = examplesOf(route, owner.ids);
    expect((await answer(shop.guest, route, request!)).status, nameOf(route)).toBe(401);
    if (isOffice) expect((await answer(owner, route, request!)).status, nameOf(route)).toBe(403);
  }
});

test('the owner has rows in every table, and reads them with the requests that others will try', async () => {
  expect(Object.keys(after).filter((table) => after[table]!.length === 0)).toEqual([]);
  for (const route of buyersRoutes.filter(({ params, body }) => params?.shape.id || body)) {
    const requests = examplesOf(route, owner.ids).filter((request) => isWellFormed(route, request));
    expect(requests, `${nameOf(route)} needs a text for one of its fields in requests.ts`).not.toEqual([]);
    if (route.method === 'GET' && route.access !== 'public')
      expect((await answer(owner, route, requests[0]!)).status, nameOf(route)).toBe(200);
  }
});

test(
  'another buyer or a guest, with the owner’s ids in any field, sees and changes nothing of theirs',
  SLOW,
  async () => {
    const callersOf = ({ access }: Route) => (access === 'public' ? [stranger, shop.guest] : [stranger]);
    for (const route of buyersRoutes.filter(({ method }) => method === 'GET')) {
      for (const caller of callersOf(route)) {
        const required = { params: examplesOf(route, stranger.ids)[0]!.params };
        const { text, call } = await answer(caller, route, required);
        expect(
          [MARK, ...ownersIds].filter((secret) => text.includes(secret)),
          call,
        ).toEqual([]);
      }
    }

    async function tryOwnersIds(attempt: (id: string) => ReturnType<typeof answer>, refusal?: number) {
      for (const id of ownersIds) {
        const { status, text, call } = await attempt(id);
        expect(text, call).not.toContain(MARK);
        expect(status, call).toBeLessThan(500);
        // Someone else's id gets no further than one that does not exist.
        if (refusal) expect(status, call).toBe(refusal);
      }
    }

    // A route that takes a new id may give the stranger a record under it, so those come after the others.
    const takingAnyId = [];
    for (const route of buyersRoutes) {
      const tried = new Set<string>();
      for (const request of examplesOf(route, stranger.ids).filter((one) => isWellFormed(route, one))) {
        for (const { path, value } of valuesIn(request)) {
          if (typeof value !== 'string' || !value.match(UUID) || tried.has(path.join())) continue;
          tried.add(path.join());
          const attempt = (id: string) =>
            answer(callersOf(route).at(-1), route, replacing(request, path, id));
          const { status, call } = await attempt(randomUUID());
          expect(status, call).not.toBe(429);
          if (status === 200) takingAnyId.push(attempt);
          else await tryOwnersIds(attempt, status);
        }
      }
    }
    for (const attempt of takingAnyId) await tryOwnersIds(attempt);

    const now = await rowsOf(shop);
    for (const [table, rows] of Object.entries(after)) {
      const owners = rows.filter((row) => ownersIds.some((id) => row.includes(id)));
      expect(now[table], table).toEqual(expect.arrayContaining(owners));
    }
  },
);

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    undefined,
    null,
    '',
    ' ',
    '\0',
    'я\0',
    '%',
    "'",
    '\\',
    '__proto__',
    'я'.repeat(3000),
    randomUUID(),
  ),
  fc.constantFrom(0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, '0000-00-00', '9999-12-31'),
);

function expectNoFault({ status, text, call }: Awaited<ReturnType<typeof answer>>) {
  expect.soft(status, `${call} ${text}`).toBeLessThan(500);
  if (status >= 400)
    expect.soft(errorReply.safeParse(JSON.parse(text)).success, `${call} ${text}`).toBe(true);
}

test('a request with any one value spoiled is never a 500, nor leaves a job that fails', SLOW, async () => {
  for (const route of callable) {
    const caller = route.access === 'manager' ? manager : owner;
    const requests = examplesOf(route, owner.ids);
    const places = requests.flatMap((request) =>
      valuesIn(request)
        .filter(({ path }) => path[0] === 'body' || (path[0] !== 'headers' && path.length > 1))
        .map(({ path }) => ({ request, path })),
    );
    const spoiled =
      places.length === 0 ? [] : fc.sample(fc.tuple(fc.constantFrom(...places), junk), MALFORMED_PER_ROUTE);
    for (const [{ request, path }, value] of spoiled)
      expectNoFault(await answer(caller, route, replacing(request, path, value)));
    for (const request of requests) expectNoFault(await answer(caller, route, request));
  }
  await shop.runJobs();
  const failed = await shop.db.execute(
    sql`select name, output from pgboss.job where state in ('retry', 'failed')`,
  );
  expect(failed.rows).toEqual([]);
});

test('a body that cannot be read is refused in the API’s own words', SLOW, async () => {
  const form = (field, content) =>
    `--edge\r\ncontent-disposition: form-data; name="${field}"; filename="a"\r\n\r\n${content}`;
  for (const route of callable.filter(({ body, upload }) => body || upload)) {
    const { accessToken } = route.access === 'manager' ? manager : owner;
    const multipart = 'multipart/form-data; boundary=edge';
    for (const [type, body] of [
      ['application/json', '{"a":'],
      ['application/json', '{"__proto__":{"a":1}}'],
      ['application/json', `"${'a'.repeat(2 ** 20)}"`],
      ['application/xml', '<a/>'],
      [multipart, form(route.upload, 'cut short')],
      [multipart, form(route.upload, '\r\n--edge--')],
      [multipart, form(route.upload, '\0\u00ff not a file\r\n--edge--')],
    ]) {
      const response = await fetch(
        shop.url + routeUrl(route, { params: examplesOf(route, owner.ids)[0]!.params }),
        {
          method: route.method,
          headers: { authorization: `Bearer ${accessToken}`, 'content-type': type! },
          body,
        },
      );
      expectNoFault({
        status: response.status,
        text: await response.text(),
        call: `${nameOf(route)} ${body!.slice(0, 99)}`,
      });
    }
  }
});
