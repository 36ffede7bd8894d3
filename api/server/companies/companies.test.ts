import { expect, test } from 'vitest';
import { companyRoutes } from '@/api/contract/companies';
import { COMPANY, saveCompany } from '@/tests/support/ordering';
import { shopForThisFile } from '@/tests/support/shop-for-file';

const shop = await shopForThisFile();
const buyer = await shop.signIn();
const suggest = (inn) => buyer.call(companyRoutes.suggestCompany, { query: { inn } });

test.each(['7707 083 893', '123456789047'])('the suggestion for %s can be saved as it is', async (inn) => {
  const saved = await buyer.call(companyRoutes.createProfile, {
    body: { ...(await suggest(inn)), docEmail: buyer.email },
  });
  expect(saved).toMatchObject({ inn: inn.replaceAll(' ', ''), kpp: inn.includes(' ') ? '770701001' : null });
});

test('a wrong check digit and a company with no KPP are refused by field', async () => {
  await expect(suggest('7707083894')).rejects.toMatchObject({
    fields: { inn: expect.stringContaining('контрольная') },
  });
  const body = { ...COMPANY, kpp: '', docEmail: buyer.email };
  await expect(buyer.call(companyRoutes.createProfile, { body })).rejects.toMatchObject({
    fields: { kpp: expect.any(String) },
  });
});

test('when suggestions fail, the buyer is told to type the details', async () => {
  shop.services.dadata.fail({ kind: 'reply', status: 403, times: 1 });
  await expect(suggest(COMPANY.inn)).rejects.toMatchObject({
    code: 'unavailable',
    message: expect.stringContaining('вручную'),
  });
});

test('a double tap saves one profile, which no one else can delete', async () => {
  const owner = await shop.signIn();
  const [first, second] = await Promise.all([saveCompany(owner), saveCompany(owner)]);
  expect([second.id, first.isDefault]).toEqual([first.id, true]);
  await expect(buyer.call(companyRoutes.deleteProfile, { params: first })).rejects.toMatchObject({
    code: 'not_found',
  });
});
