import { notificationRoutes } from '@/api/contract/notifications';
import { officeCatalogRoutes } from '@/api/contract/office-catalog';
import { productRoutes } from '@/api/contract/products';
import { startPushServices } from '@/tests/support/push-services';
import { startTestShop } from '@/tests/support/shop';
import { expect, signInBrowser, test as base } from './fixtures';

// A shop of its own, since its clock is moved.
const test = base.extend<object, { pushes: Awaited<ReturnType<typeof startPushServices>> }>({
  pushes: [
    async ({}, use) => {
      const pushes = await startPushServices();
      await use(pushes);
      await pushes.close();
    },
    { scope: 'worker' },
  ],
  shop: [
    async ({ pushes }, use) => {
      const shop = await startTestShop(pushes.variables);
      await use(shop);
      await shop.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

// In Vladivostok the price drops at 04:00 and Moscow's morning is 16:00.
test.use({ timezoneId: 'Asia/Vladivostok' });

test('acceptance 11: a price drop at 21:00 Moscow time is pushed at 09:00', async ({
  page,
  context,
  shop,
  pushes,
}) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const feed = () =>
    page.waitForResponse((response) => response.url().endsWith('/api/notifications') && response.ok());
  async function moveClockTo(moment: string) {
    shop.clock.set(`${moment}+03:00`);
    await shop.runScheduled();
    await Promise.all([feed(), page.clock.fastForward('01:00')]);
  }

  shop.clock.set('2027-01-11T20:55+03:00');
  const [buyer, manager] = [await shop.signIn(), await shop.signInManager()];
  await buyer.call(notificationRoutes.registerDevice, { body: { platform: 'ios', token: 'buyers-iphone' } });
  await signInBrowser(context, shop, buyer);
  const [jaw] = (await buyer.call(productRoutes.listProducts, { query: { q: 'SB-200-01' } })).items;
  await page.clock.install();
  await Promise.all([feed(), page.goto('/catalog?q=SB-200-01')]);
  await button('В избранное: SB-200-01').click();
  await button('Да, сообщать').click();
  await page.getByRole('tab', { name: 'Профиль' }).click();
  await expect(page.getByRole('checkbox', { name: 'Избранное подешевело' })).toBeChecked();
  await page.getByRole('checkbox', { name: 'Избранное снова в наличии' }).click();
  await expect
    .poll(() => buyer.call(notificationRoutes.getNotificationPrefs))
    .toMatchObject({ priceDrop: true, backInStock: false });
  await page.waitForLoadState('networkidle');

  shop.clock.set('2027-01-11T21:00+03:00');
  await manager.call(officeCatalogRoutes.changeProduct, {
    params: { id: jaw.id },
    body: { priceKopecks: 990_00 },
  });
  const shown = page.getByRole('status').filter({ hasText: /Цена снизилась: 990\s₽/ });
  for (const night of ['2027-01-11T21:00', '2027-01-12T08:58']) {
    await moveClockTo(night);
    expect(pushes.sentTo('buyers-iphone')).toEqual([]);
    await expect(shown).toBeHidden();
  }

  await moveClockTo('2027-01-12T09:00');
  await shown.getByRole('button', { name: 'Открыть' }).click();
  await expect(page).toHaveURL(`/products/${jaw.id}`);
  expect(pushes.sentTo('buyers-iphone')).toMatchObject([
    { title: expect.stringMatching(/^Цена снизилась: 990/), path: `/products/${jaw.id}` },
  ]);

  await page.goto('/notifications');
  await expect(page.getByRole('button', { name: /Цена снизилась.*12\sянваря, 09:0/s })).toBeVisible();
  await page.goto('/favourites');
  await expect(page.getByText(/Цена снизилась, было/)).toBeVisible();
});
