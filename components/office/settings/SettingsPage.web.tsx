import type { ReactNode } from 'react';
import { z } from 'zod';
import { useDeferrals } from '@/api/client/office-orders';
import { useRouteQuery } from '@/api/client/queries';
import { officeOrderRoutes } from '@/api/contract/office-orders';
import { sellerInput, settingsRoutes, tradeTerms } from '@/api/contract/settings';
import { Facts, QueryState } from '@/components/ui';
import { parseDecimal } from '@/utils/format';
import { parseDay, type Day } from '@/utils/moscow-time';
import { Columns } from '../Columns';
import { OfficeScreen } from '../OfficeScreen';
import { SettingsForm } from './SettingsForm';

const SELLER_LABELS = {
  name: 'Название',
  inn: 'ИНН',
  kpp: 'КПП',
  ogrn: 'ОГРН',
  address: 'Юридический адрес',
  phone: 'Телефон',
  email: 'Почта',
  bankName: 'Банк',
  bik: 'БИК',
  account: 'Расчётный счёт',
  correspondentAccount: 'Корреспондентский счёт',
  director: 'Руководитель',
  accountant: 'Бухгалтер',
};

const typedNumber = z.string().transform((typed, context) => {
  const number = parseDecimal(typed);
  if (number === null && typed.trim()) context.addIssue('Введите число');
  return number;
});
const neededNumber = typedNumber.pipe(z.number('Введите число'));
const typedDays = z
  .string()
  .transform((typed) =>
    typed
      .split(/[\s,;]+/)
      .filter(Boolean)
      .map(parseDay),
  )
  .refine((days) => !days.includes(null), 'Пишите даты так: 08.03.2028, 01.05.2028');

const typedTerms = z
  .object({ vatRatePercent: typedNumber, payWithinWorkingDays: neededNumber, maxUnpaidOrders: neededNumber })
  .pipe(tradeTerms);
const typedCalendar = z.object({ daysOff: typedDays, workingWeekends: typedDays, shortDays: typedDays });
const typedDeferral = z
  .object({ email: z.string(), days: neededNumber })
  .pipe(officeOrderRoutes.grantDeferral.body);

const listed = (days: Day[]): string => days.map((day) => day.split('-').reverse().join('.')).join(', ');

export default function SettingsPage(): ReactNode {
  const deferrals = useDeferrals().data?.items ?? [];
  return (
    <OfficeScreen title="Настройки">
      <QueryState query={useRouteQuery(settingsRoutes.getSettings)}>
        {({ seller, tradeTerms: terms, calendar }) => (
          <Columns>
            <>
              <SettingsForm
                title="Отсрочка платежа"
                route={officeOrderRoutes.grantDeferral}
                schema={typedDeferral}
                labels={{ email: 'Почта, с которой входит покупатель', days: 'Дней отсрочки (0 — отменить)' }}
                initial={{ email: '', days: '' }}
              >
                {deferrals.length > 0 && (
                  <Facts
                    items={deferrals.map(({ email, deferralDays }) => ({
                      label: email,
                      value: `${deferralDays} дн.`,
                    }))}
                  />
                )}
              </SettingsForm>
              <SettingsForm
                title="Условия продажи"
                route={settingsRoutes.saveTradeTerms}
                schema={typedTerms}
                labels={{
                  vatRatePercent: 'НДС, % (пусто — без НДС)',
                  payWithinWorkingDays: 'Рабочих дней на оплату счёта',
                  maxUnpaidOrders: 'Неоплаченных заказов у покупателя, не больше',
                }}
                initial={terms}
              />
              <SettingsForm
                multiline
                title="Производственный календарь"
                route={settingsRoutes.saveCalendar}
                schema={typedCalendar}
                labels={{
                  daysOff: 'Нерабочие будни',
                  workingWeekends: 'Рабочие выходные',
                  shortDays: 'Сокращённые дни',
                }}
                initial={{
                  daysOff: listed(calendar.daysOff),
                  workingWeekends: listed(calendar.workingWeekends),
                  shortDays: listed(calendar.shortDays),
                }}
              />
            </>
            <SettingsForm
              title="Реквизиты продавца"
              route={settingsRoutes.saveSeller}
              schema={sellerInput}
              labels={SELLER_LABELS}
              initial={seller}
            />
          </Columns>
        )}
      </QueryState>
    </OfficeScreen>
  );
}
