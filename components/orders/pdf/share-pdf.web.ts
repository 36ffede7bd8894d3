const canShareFiles =
  navigator.canShare?.({ files: [new File([], 'invoice.pdf', { type: 'application/pdf' })] }) ?? false;

export const SHARE_LABEL = canShareFiles ? 'Поделиться' : 'Скачать PDF';

export async function sharePdf(url: string, filename: string): Promise<void> {
  if (!canShareFiles)
    return Object.assign(document.createElement('a'), { href: url, download: filename }).click();
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The document answered ${response.status}`);
  const files = [new File([await response.blob()], filename, { type: 'application/pdf' })];
  await navigator.share({ files }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}
