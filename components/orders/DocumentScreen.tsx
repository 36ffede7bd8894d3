import { useMutation, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { routeKey } from '@/api/client/queries';
import { call } from '@/api/client/session';
import { serverUrl } from '@/api/client/transport';
import { ApiError } from '@/api/contract/errors';
import { orderRoutes, type Order } from '@/api/contract/orders';
import { RequireAccount } from '@/components/account/RequireAccount';
import { Button, ErrorNotice, QueryState, Screen } from '@/components/ui';
import { PdfFrame } from './pdf/PdfFrame';
import { SHARE_LABEL, sharePdf } from './pdf/share-pdf';

async function freshDocument(orderId: string, id: string): Promise<Order['documents'][number]> {
  const { documents } = await call(orderRoutes.getOrder, { params: { id: orderId } });
  const document = documents.find((one) => one.id === id);
  if (!document) throw new ApiError('not_found', 'Документ не найден. Откройте его из заказа');
  return document;
}

function Document(): ReactNode {
  const { orderId, id } = useLocalSearchParams<{ orderId: string; id: string }>();
  // A signed link expires, so each opening asks for a new one, once: a refetch would reload the page.
  const document = useQuery({
    queryKey: routeKey(orderRoutes.getDocument, { id }),
    queryFn: () => freshDocument(orderId, id),
    staleTime: Infinity,
    gcTime: 0,
  });
  const share = useMutation({
    async mutationFn() {
      const { pdfUrl, title } = await freshDocument(orderId, id);
      await sharePdf(serverUrl(pdfUrl), `${title.replace(/\.$/, '')}.pdf`);
    },
  });
  const footer = (
    <>
      <ErrorNotice error={share.error} />
      <Button icon="share" label={SHARE_LABEL} loading={share.isPending} onPress={share.mutate} />
    </>
  );
  return (
    <Screen title={document.data?.title ?? 'Документ'} scroll={false} footer={footer}>
      <QueryState query={document}>
        {({ pdfUrl, title }) => (
          <PdfFrame title={title} url={serverUrl(`/viewer.html#${encodeURIComponent(pdfUrl)}`)} />
        )}
      </QueryState>
    </Screen>
  );
}

export default function DocumentScreen(): ReactNode {
  return (
    <RequireAccount title="Документ">
      <Document />
    </RequireAccount>
  );
}
