import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { cartRoutes } from '@/api/contract/cart';
import type { TestShop, TestUser } from '@/tests/support/shop';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();
export const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

/** The server's cart, as a quantity for each article. */
export async function cartOf(buyer: TestUser) {
  const { lines } = await buyer.call(cartRoutes.getCart);
  return Object.fromEntries(lines.map(({ product, qty }) => [product.sku, qty]));
}

/** From a sign-in screen that holds the address and the consent. */
export async function enterCode(page: Page, shop: TestShop, email: string) {
  await button(page, 'Получить код').click();
  await expect(field(page, 'Код из письма')).toBeVisible();
  await field(page, 'Код из письма').fill(/\d{6}/.exec(shop.services.mailbox.lettersTo(email)[0].text)[0]);
  await button(page, 'Войти').click();
  await expect(field(page, 'Код из письма')).toBeHidden();
}

export async function signInByCode(page: Page, shop: TestShop, email: string) {
  await field(page, 'Электронная почта').fill(email);
  await page.getByRole('checkbox', { name: /согласие/ }).click();
  await enterCode(page, shop, email);
}

/** What axe finds serious or critical on the page, in the dark theme and in the light one. */
export async function accessibilityFaults(page: Page) {
  const faults = [];
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // The theme's colours arrive with the next render.
    await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => setTimeout(done))));
    // The one frame is the PDF viewer, which is a picture. Axe's frame mode opens a new page for each run.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    for (const { id, impact, nodes } of (await axe.analyze()).violations) {
      if (impact === 'serious' || impact === 'critical')
        faults.push(...nodes.map(({ html }) => `${colorScheme} ${id}: ${html.slice(0, 300)}`));
    }
  }
  return faults;
}

export async function expectAccessible(page: Page) {
  expect(await accessibilityFaults(page)).toEqual([]);
}
