import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { accountRoutes } from '@/api/contract/accounts';
import { shopForThisFile } from '@/tests/support/shop-for-file';

const shop = await shopForThisFile({ LOG_LEVEL: 'silent' });
const { routes } = shop.platform.http;
const [buyer, manager] = [await shop.signIn(), await shop.signInManager()];

const nameOf = ({ method, path }) => `${method} ${path}`;
const paramsOf = (route) =>
  Object.fromEntries(Object.keys(route.params?.shape ?? {}).map((name) => [name, randomUUID()]));
const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom('\0', '%', "'", -1, 1e308, randomUUID(), 'я'.repeat(300)),
);
const junkText = fc.oneof(fc.string(), fc.constantFrom('\0', '%', '-1', '1e308', randomUUID()));
const junkFor = (schema, value) =>
  fc.record(Object.fromEntries(Object.keys(schema?.shape ?? { any: 1 }).map((key) => [key, value])), {
    requiredKeys: [],
  });

test('a guest is refused on every private route, and a buyer on every office route', async () => {
  for (const route of routes.filter(({ access }) => access !== 'public')) {
    const input = { params: paramsOf(route) };
    expect((await shop.guest.send(route, input)).status, nameOf(route)).toBe(401);
    if (route.path.startsWith('/office'))
      expect((await buyer.send(route, input)).status, nameOf(route)).toBe(403);
  }
});

test('malformed input is never a 500', async () => {
  for (const route of routes.filter((one) => one !== accountRoutes.eraseAccount)) {
    for (const { query, body } of fc.sample(
      fc.record({ query: junkFor(route.query, junkText), body: junkFor(route.body, junk) }),
      12,
    )) {
      const response = await manager.send(route, {
        params: paramsOf(route),
        query,
        body: route.method === 'GET' ? undefined : body,
      });
      expect(
        response.status,
        `${nameOf(route)} ${JSON.stringify({ query, body })} ${await response.text()}`,
      ).not.toBe(500);
    }
  }
});

test('OpenAPI describes every route', async () => {
  const { paths } = await (await fetch(`${shop.url}/api/openapi.json`)).json();
  const undescribed = routes.filter(
    ({ method, path }) => !paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`]?.[method.toLowerCase()],
  );
  expect(undescribed.map(nameOf)).toEqual([]);
});
