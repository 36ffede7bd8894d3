import { startStandIn } from '@/api/server/demo/stand-in';
import { startIdentityProviders } from '@/tests/support/identity-providers';
import { startTestShop } from '@/tests/support/shop';
import { expect, signInBrowser, test } from './fixtures';
import { button, enterCode, expectAccessible, field, shown, stored } from './helpers';

// The shop of the other tests has neither providers nor a place for crash reports.
let providers, collector, shop;
const reports: string[] = [];

test.use({ baseURL: undefined });
test.beforeAll(async () => {
  providers = await startIdentityProviders();
  collector = await startStandIn((server) =>
    server.post('/api/1/envelope/', async ({ body, headers }, reply) => {
      reports.push(`${body}\n${headers.referer}`);
      return reply.header('access-control-allow-origin', '*').send({});
    }),
  );
  shop = await startTestShop({
    ...providers.variables,
    CRASH_REPORT_DSN: `${collector.url.replace('//', '//key@')}/1`,
  });
});
test.afterAll(() => Promise.all([shop, providers, collector].map((one) => one?.close())));

for (const title of ['Яндекс ID', 'Google']) {
  test(`${title} needs consent, and our own code the first time only`, async ({ page }) => {
    const { email } = await shop.signIn();
    const provider = button(page, `Войти через ${title}`);
    const consent = page.getByRole('checkbox', { name: /согласие/ });
    await page.goto(`${shop.url}/sign-in?next=/profile`);
    await provider.click();
    await expect(shown(page, 'Нужно согласие')).toBeVisible();
    await consent.click();

    providers.atKeyboard = null;
    const [refused] = await Promise.all([page.waitForEvent('popup'), provider.click()]);
    await expect.poll(() => refused.isClosed()).toBe(true);
    providers.atKeyboard = { subject: `${title}-1`, email };
    await provider.click();
    await expect(field(page, 'Электронная почта')).toHaveValue(email);
    await expectAccessible(page);
    await enterCode(page, shop, email);

    await button(page, 'Выйти').click();
    await button(page, 'Войти').click();
    await consent.click();
    await provider.click();
    await expect(button(page, 'Выйти')).toBeVisible();
    await expect(shown(page, email)).toBeVisible();
    expect(await stored(page)).not.toMatch(/_token|code=|accessToken/);
  });
}

test('a crash is reported with no personal data', async ({ page, context }) => {
  const buyer = await shop.signIn();
  await signInBrowser(context, shop, buyer);
  await page.goto(`${shop.url}/catalog?q=7707083893`);
  await page.waitForFunction(() => globalThis.__SENTRY__ !== undefined);
  await page.getByRole('searchbox').click();
  await expect
    .poll(async () => {
      await page.evaluate((email) => {
        console.log(email);
        setTimeout(() => {
          throw new TypeError(
            `Cannot read properties of undefined (reading '${email}') ООО «Ротор» 7707083893`,
          );
        });
      }, buyer.email);
      return reports.join();
    })
    .toContain('Cannot read properties of undefined');
  expect(reports.join()).not.toMatch(
    new RegExp(`${buyer.email}|${buyer.id}|7707083893|Ротор|breadcrumbs|Chrome`),
  );
});
