import type { Upload } from '@/api/client/transport';
import { shrinkPhoto } from './photo';

export async function uploadOf(uri: string): Promise<Upload> {
  // Most browsers cannot open HEIC. The server can, and it judges the file by its content.
  return (await fetch(await shrinkPhoto(uri).catch(() => uri))).blob();
}
