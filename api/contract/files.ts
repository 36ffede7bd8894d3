import { z } from 'zod';
import { id, idParams } from './common';
import { route } from './route';

export const fileRoutes = {
  uploadPhoto: route({
    method: 'POST',
    path: '/uploads',
    summary: 'Store a private photo: JPEG, PNG, WebP or HEIC, up to 20 MB and 50 megapixels',
    upload: 'photo',
    response: z.object({ id, url: z.string() }),
  }),
  getPhoto: route({
    method: 'GET',
    path: '/photos/:id',
    summary: 'A stored photo. A private one needs the token of its signed link',
    access: 'public',
    params: idParams,
    query: z.object({ token: z.string().max(1000).optional() }),
    response: 'file',
  }),
};
