import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

export function PdfFrame({ url, title }: { url: string; title: string }): ReactElement {
  return <WebView aria-label={title} source={{ uri: url }} incognito />;
}
