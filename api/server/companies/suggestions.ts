import { z } from 'zod';
import { kindOfInn, type CompanySuggestion } from '@/api/contract/companies';
import type { Dadata } from '../platform/dadata';
import { found } from '../platform/errors';

const optional = z.string().nullish();

const party = z.object({
  value: z.string(),
  data: z.object({
    kpp: optional,
    ogrn: optional,
    name: z.object({ short_with_opf: optional, full_with_opf: optional }).nullish(),
    address: z.object({ unrestricted_value: optional }).nullish(),
    branch_count: z.number().nullish(),
    state: z.object({ status: optional }).nullish(),
  }),
});
type Party = z.infer<typeof party>;

const MAX_COUNT = 20;

const STATUS_WARNINGS: Record<string, string> = {
  LIQUIDATING: 'По данным реестра, организация ликвидируется.',
  LIQUIDATED: 'По данным реестра, деятельность прекращена.',
  REORGANIZING: 'По данным реестра, идёт реорганизация.',
  BANKRUPT: 'По данным реестра, идёт банкротство.',
};

function officeOf({ value, data }: Party): CompanySuggestion['branches'][number] {
  return {
    name: data.name?.short_with_opf ?? data.name?.full_with_opf ?? value,
    kpp: data.kpp ?? null,
    address: data.address?.unrestricted_value ?? '',
  };
}

export async function suggestCompany(dadata: Dadata, inn: string): Promise<CompanySuggestion> {
  const find = (branchType: string): Promise<Party[]> =>
    dadata.suggest('/findById/party', { query: inn, branch_type: branchType, count: MAX_COUNT }, party);
  // A sole trader who closed and opened again has several records.
  const records = await find('MAIN');
  const main = found(
    records.find(({ data }) => data.state?.status === 'ACTIVE') ?? records[0],
    'Такого ИНН нет в реестре. Проверьте номер или заполните поля вручную',
  );
  // Branches are a convenience: without them the buyer still has the head office, and can type a KPP.
  const branches = main.data.branch_count ? await find('BRANCH').catch(() => []) : [];
  const kind = kindOfInn(inn);
  const warnings = [
    STATUS_WARNINGS[main.data.state?.status ?? ''],
    kind === 'sole_trader' && 'Реестр сообщает только город предпринимателя: допишите адрес.',
  ];
  const office = officeOf(main);
  return {
    ...office,
    kind,
    inn,
    ogrn: main.data.ogrn ?? '',
    legalAddress: office.address,
    warning: warnings.filter(Boolean).join(' ') || null,
    branches: branches.map(officeOf),
  };
}
