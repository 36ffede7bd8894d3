import type { Upload } from '@/api/client/transport';
import { ApiError } from '@/api/contract/errors';
import { shrinkPhoto } from './photo';

export async function uploadOf(uri: string): Promise<Upload> {
  const shrunk = await shrinkPhoto(uri).catch(() => {
    throw new ApiError(
      'unsupported_format',
      'Не удалось открыть это фото. Выберите другое или снимите заново',
    );
  });
  return { uri: shrunk, name: 'chuck.jpg', type: 'image/jpeg' };
}
