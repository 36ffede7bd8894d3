import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const SHARE_LABEL = 'Поделиться';

export async function sharePdf(url: string, filename: string): Promise<void> {
  // Each share overwrites the file of its name, in a folder that the system clears.
  const file = await File.downloadFileAsync(url, new File(Paths.cache, filename), { idempotent: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
