import { z } from 'zod';
import { done, email, id, idParams, listOf, requiredText } from './common';
import { route } from './route';
import { checkSameKind, inn, kpp, ogrn } from './tax-ids';

export const MAX_PROFILES = 100;

const kind = z.enum(['company', 'sole_trader']);

export function kindOfInn(digits: string): z.infer<typeof kind> {
  return digits.length === 12 ? 'sole_trader' : 'company';
}

export const buyerProfile = z.object({
  id,
  kind,
  inn: z.string(),
  kpp: z.string().nullable(),
  ogrn: z.string(),
  name: z.string(),
  legalAddress: z.string(),
  docEmail: z.string(),
  isDefault: z.boolean(),
});
export type BuyerProfile = z.infer<typeof buyerProfile>;

export const profileInput = z
  .object({
    /** Follows from the INN when left out. */
    kind: kind.optional(),
    inn,
    kpp,
    ogrn,
    name: requiredText(500, 'Укажите название, как в документах'),
    legalAddress: requiredText(500, 'Укажите юридический адрес'),
    docEmail: email,
    isDefault: z.boolean().optional(),
  })
  .superRefine((profile, context) => {
    if (profile.kind && profile.kind !== kindOfInn(profile.inn)) {
      const message =
        profile.kind === 'company' ? 'В ИНН организации 10 цифр' : 'В ИНН предпринимателя 12 цифр';
      context.addIssue({ code: 'custom', path: ['inn'], message });
    } else {
      checkSameKind(profile, context);
    }
  });
export type ProfileInput = z.input<typeof profileInput>;

const office = z.object({ name: z.string(), kpp: z.string().nullable(), address: z.string() });

export const companySuggestion = office.extend({
  kind,
  inn: z.string(),
  ogrn: z.string(),
  /** The same as `address`, under the name that a profile gives it. */
  legalAddress: z.string(),
  /** What the buyer should know before relying on these details. */
  warning: z.string().nullable(),
  /** Branches share the INN, and each has its own KPP. */
  branches: z.array(office),
});
export type CompanySuggestion = z.infer<typeof companySuggestion>;

export const companyRoutes = {
  suggestCompany: route({
    method: 'GET',
    path: '/companies/suggest',
    summary: 'The registered details behind an INN',
    query: z.object({ inn }),
    response: companySuggestion,
  }),
  listProfiles: route({
    method: 'GET',
    path: '/profiles',
    summary: 'The buyer’s companies, the default first',
    query: z.object({ limit: z.coerce.number<number>().int().min(1).max(1000).default(MAX_PROFILES) }),
    response: listOf(buyerProfile),
  }),
  createProfile: route({
    method: 'POST',
    path: '/profiles',
    summary: 'Save a company or sole trader. The same INN and KPP again update the saved one',
    body: profileInput,
    response: buyerProfile,
  }),
  updateProfile: route({
    method: 'PUT',
    path: '/profiles/:id',
    summary: 'Change saved details. Issued invoices keep theirs',
    params: idParams,
    body: profileInput,
    response: buyerProfile,
  }),
  deleteProfile: route({
    method: 'DELETE',
    path: '/profiles/:id',
    summary: 'Forget saved details',
    params: idParams,
    response: done,
  }),
};
