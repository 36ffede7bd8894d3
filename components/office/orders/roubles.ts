import { z } from 'zod';
import { parseMoney } from '@/utils/money';

export const roubles = z
  .string()
  .transform(parseMoney)
  .pipe(z.int('Введите сумму в рублях, например 1 250,50'));
