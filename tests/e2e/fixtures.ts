import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { accountRoutes } from '@/api/contract/accounts';
import { DESKTOP } from '@/tests/support/browser';
import { startTestShop, type TestShop, type TestUser } from '@/tests/support/shop';

export { expect };

/** Gives a browser this user's session, as the sign-in screen would. */
export async function signInBrowser(context: BrowserContext, shop: TestShop, user: TestUser) {
  const { refreshToken } = await shop.signIn(user.email);
  const url = shop.url + '/api' + accountRoutes.refresh.path;
  await context.addCookies([
    { name: 'refresh_token', value: refreshToken, url, httpOnly: true, sameSite: 'Strict' },
  ]);
}

export const test = base.extend<{ buyer: TestUser; managerPage: Page }, { shop: TestShop }>({
  /** One real server for each worker. Tests share it, so each works with a buyer of its own. */
  shop: [
    async ({}, use) => {
      const shop = await startTestShop();
      await use(shop);
      await shop.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ shop }, use) => use(shop.url),
  /** A new buyer, signed in on `page`. */
  buyer: async ({ shop, context }, use) => {
    const buyer = await shop.signIn();
    await signInBrowser(context, shop, buyer);
    await use(buyer);
  },
  /** A second, desktop-sized browser with the manager signed in. */
  managerPage: async ({ shop, browser }, use) => {
    const context = await browser.newContext({ ...DESKTOP, baseURL: shop.url });
    await signInBrowser(context, shop, await shop.signInManager());
    await use(await context.newPage());
    await context.close();
  },
});
