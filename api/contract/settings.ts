import { z } from 'zod';
import { isValidAccount, isValidCorrespondentAccount } from '@/utils/tax-ids';
import { day, email, listOf, optionalText, requiredText, timestamp } from './common';
import { route } from './route';
import { checkSameKind, identifier, inn, kpp, ogrn } from './tax-ids';

/** The seller's details as an invoice prints them. */
export const seller = z.object({
  name: z.string(),
  inn: z.string(),
  kpp: z.string().nullable(),
  ogrn: z.string(),
  address: z.string(),
  phone: z.string(),
  email: z.string(),
  bankName: z.string(),
  bik: z.string(),
  account: z.string(),
  correspondentAccount: z.string(),
  director: z.string(),
  accountant: z.string(),
});
export type Seller = z.infer<typeof seller>;

const bankAccount = identifier.regex(/^\d{20}$/, { error: 'В номере счёта 20 цифр', abort: true });

export const sellerInput = z
  .object({
    name: requiredText(160),
    inn,
    kpp,
    ogrn,
    address: requiredText(300),
    phone: requiredText(40),
    email,
    bankName: requiredText(160),
    bik: identifier.regex(/^\d{9}$/, { error: 'В БИК 9 цифр', abort: true }),
    account: bankAccount,
    correspondentAccount: bankAccount,
    director: requiredText(100),
    accountant: optionalText(100).default(''),
  })
  .superRefine((details, context) => {
    checkSameKind(details, context);
    const message = 'Номер счёта не сходится с БИК';
    if (!isValidAccount(details.account, details.bik)) {
      context.addIssue({ code: 'custom', path: ['account'], message });
    }
    if (!isValidCorrespondentAccount(details.correspondentAccount, details.bik)) {
      context.addIssue({ code: 'custom', path: ['correspondentAccount'], message });
    }
  });

export const tradeTerms = z.object({
  /** Null for a seller who charges no VAT. */
  vatRatePercent: z.int().min(0).max(50).nullable(),
  payWithinWorkingDays: z.int().min(1).max(60),
  maxUnpaidOrders: z.int().min(1).max(1_000_000),
});
export type TradeTerms = z.infer<typeof tradeTerms>;

const days = z.array(day).max(1000);
export const calendar = z.object({ daysOff: days, workingWeekends: days, shortDays: days });

const office = { access: 'manager' } as const;

export const settingsRoutes = {
  getSettings: route({
    ...office,
    method: 'GET',
    path: '/office/settings',
    summary: 'The seller’s details, the terms of trade and the production calendar',
    response: z.object({ seller, tradeTerms, calendar }),
  }),
  saveSeller: route({
    ...office,
    method: 'PUT',
    path: '/office/settings/seller',
    summary: 'Change the seller’s details for later invoices',
    body: sellerInput,
    response: seller,
  }),
  saveTradeTerms: route({
    ...office,
    method: 'PUT',
    path: '/office/settings/trade-terms',
    summary: 'Change the VAT rate, the time to pay and the limit of unpaid orders',
    body: tradeTerms,
    response: tradeTerms,
  }),
  saveCalendar: route({
    ...office,
    method: 'PUT',
    path: '/office/settings/calendar',
    summary: 'Change the production calendar',
    body: calendar,
    response: calendar,
  }),
  listChanges: route({
    ...office,
    method: 'GET',
    path: '/office/changes',
    summary: 'Which manager changed what and when, newest first',
    query: z.object({
      subject: z.string().max(100).optional(),
      limit: z.coerce.number<number>().int().min(1).max(1000).default(100),
    }),
    response: listOf(
      z.object({
        id: z.int(),
        subject: z.string(),
        /** The order or the buyer that the summary leaves unnamed. */
        about: z.string().nullable(),
        summary: z.string(),
        manager: z.string(),
        at: timestamp,
      }),
    ),
  }),
};
