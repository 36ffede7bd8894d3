import { formatDecimal } from './format';
import { formatAmount } from './money';

/** A value that people type into a form or a spreadsheet's cell. */
export interface Field {
  title: string;
  kind: 'text' | 'count' | 'size' | 'money' | 'thread' | 'list' | 'flag' | 'choice';
  /** A choice's titles, by value. */
  options?: Record<string, string>;
}

export type FieldValue = string | number | boolean | string[] | null;
export type Reading = { value: FieldValue; fault?: undefined } | { value?: undefined; fault: string };

const UNIT = /(₽|руб(л[а-я]*)?|р|rub|шт|компл|упак|мм)\.?$|^(₽|rub)/i;

// A mark is for thousands only where that is certain: beside the other mark, or more than once.
const NUMBER_SPELLINGS = [
  /^(\d+)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d+))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d+))?$/,
];

function readNumber(typed: string, kind: Field['kind']): Reading {
  const isMoney = kind === 'money';
  const bare = typed.replace(/[\s'’]/g, '').replace(UNIT, '');
  if (/^[-−–(]\d|\d-$/.test(bare)) return { fault: 'Число меньше нуля' };
  if (kind !== 'size' && /^[1-9]\d{0,2}[.,]\d{3}$/.test(typed.trim().replace(UNIT, '').trim())) {
    return { fault: 'Неясно, тысячи это или дробь. Отделите тысячи пробелом или уберите лишние нули' };
  }
  const [, whole, digits = ''] = NUMBER_SPELLINGS.map((one) => one.exec(bare)).find(Boolean) ?? [];
  if (whole === undefined) return { fault: isMoney ? 'Нужна сумма в рублях' : 'Нужно число' };
  const [units, fraction] = [whole.replace(/\D/g, ''), digits.replace(/0+$/, '')];
  if (!isMoney) return { value: Number(`${units}.${fraction}`) };
  if (fraction.length > 2) return { fault: 'В цене есть доли копейки' };
  return { value: Number(units + fraction.padEnd(2, '0')) };
}

/** One spelling for a heading or a choice, whatever its case, spaces and signs. */
export function plainSpelling(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/(?<=[\d"″\s])[х×*](?=\s*\d)/g, 'x')
    .replace(/[^\p{L}\d]/gu, '');
}

function readChoice(typed: string, options: Record<string, string>): Reading {
  const wanted = plainSpelling(typed);
  const [value] = Object.entries(options).find((names) => names.map(plainSpelling).includes(wanted)) ?? [];
  return value ? { value } : { fault: `Выберите одно из: ${Object.values(options).join('; ')}` };
}

const FLAGS = { true: /^(да|1|истина|true|yes|\+)$/i, false: /^(нет|0|ложь|false|no|-|)$/i };

/** A blank is null, an empty list or "no". */
export function readField({ kind, options = {} }: Field, text: string): Reading {
  const typed = text.trim();
  if (kind === 'list') return { value: [...new Set(typed.split(/\s*[;\n]\s*/).filter(Boolean))] };
  if (kind === 'flag') {
    const isYes = FLAGS.true.test(typed);
    return isYes || FLAGS.false.test(typed) ? { value: isYes } : { fault: 'Нужно «да» или «нет»' };
  }
  if (typed === '') return { value: null };
  if (kind === 'choice') return readChoice(typed, options);
  if (kind === 'thread') return { value: typed.replace(/^[mм]?\s*(?=\d)/i, 'M') };
  return kind === 'text' ? { value: typed } : readNumber(typed, kind);
}

/** The text that `readField` reads back as this value. */
export function writeField({ kind, options = {} }: Field, value: FieldValue): string {
  if (Array.isArray(value)) return value.join('; ');
  if (typeof value === 'boolean') return value ? 'да' : 'нет';
  if (typeof value !== 'number') return (kind === 'choice' ? options[value ?? ''] : value) ?? '';
  return kind === 'money' ? formatAmount(value) : formatDecimal(value, 6);
}
