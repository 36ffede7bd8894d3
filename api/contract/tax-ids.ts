import { z } from 'zod';
import { cleanIdentifier, isValidInn, isValidKpp, isValidOgrn } from '@/utils/tax-ids';

export const identifier = z.string().max(60, 'Слишком длинное значение').overwrite(cleanIdentifier);

export const inn = identifier
  .regex(/^(\d{10}|\d{12})$/, { error: 'В ИНН организации 10 цифр, в ИНН предпринимателя 12', abort: true })
  .refine(isValidInn, 'В ИНН ошибка: не сходится контрольная цифра');

/** Blank for a sole trader. */
export const kpp = identifier
  .refine((value) => value === '' || isValidKpp(value), 'В КПП 9 знаков, например 773601001')
  .nullish()
  .transform((value) => value || null);

export const ogrn = identifier
  .regex(/^(\d{13}|\d{15})$/, { error: 'В ОГРН 13 цифр, в ОГРНИП 15', abort: true })
  .refine(isValidOgrn, 'В номере ошибка: не сходится контрольная цифра');

/** The INN's length tells a company from a sole trader, and the KPP and OGRN must be of the same kind. */
export function checkSameKind(
  party: { inn: string; kpp: string | null; ogrn: string },
  context: z.RefinementCtx,
): void {
  const refuse = (field: string, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });
  if (party.inn.length === 10) {
    if (!party.kpp) refuse('kpp', 'Укажите КПП организации');
    if (party.ogrn.length !== 13) refuse('ogrn', 'В ОГРН организации 13 цифр');
  } else {
    if (party.kpp) refuse('kpp', 'У предпринимателя нет КПП');
    if (party.ogrn.length !== 15) refuse('ogrn', 'В ОГРНИП 15 цифр');
  }
}
