import type { ReactElement } from 'react';

export function PdfFrame({ url, title }: { url: string; title: string }): ReactElement {
  return <iframe title={title} src={url} style={{ flex: 1, border: 0, width: '100%' }} />;
}
