import { z } from 'zod';
import { MAX_CODE_LENGTH } from '@/utils/codes';
import { requiredText } from './common';
import { product } from './products';
import { route } from './route';

export const codeQuery = z.object({ code: requiredText(MAX_CODE_LENGTH, 'Введите код или артикул') });

export const codeRoutes = {
  findByCode: route({
    method: 'GET',
    path: '/product-by-code',
    summary: 'The product with this barcode, GS1 code, accounting code or article',
    access: 'public',
    query: codeQuery,
    response: product,
  }),
};
