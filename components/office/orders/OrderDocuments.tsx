import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useOrderCommand } from '@/api/client/office-orders';
import { serverUrl } from '@/api/client/transport';
import { officeOrderRoutes, type OfficeDocument, type OfficeOrder } from '@/api/contract/office-orders';
import { CLOSING_TITLES, closingKind } from '@/api/contract/orders';
import {
  Badge,
  Button,
  Card,
  ErrorNotice,
  IconButton,
  Row,
  Section,
  Stack,
  Text,
  toast,
  Touchable,
  type Tone,
} from '@/components/ui';
import { pickFile } from '../pick-file';

const MAIL: Record<OfficeDocument['mail'], { label: string; tone: Tone }> = {
  sending: { label: 'Отправляем на почту', tone: 'info' },
  retrying: { label: 'Письмо не ушло, повторяем', tone: 'warning' },
  failed: { label: 'Письмо не доставлено. Уточните адрес и отправьте ещё раз', tone: 'danger' },
  sent: { label: 'Отправлен на почту', tone: 'success' },
  none: { label: 'Не отправлен: адреса нет', tone: 'info' },
};

export function OrderDocuments({ order: { id, status, documents } }: { order: OfficeOrder }): ReactNode {
  const attach = useOrderCommand(officeOrderRoutes.attachDocument);
  const resend = useOrderCommand(officeOrderRoutes.resendDocument);
  const isClosable = status !== 'created' && status !== 'cancelled';
  if (documents.length === 0 && !isClosable) return null;
  return (
    <Section title="Документы">
      <Card>
        {documents.map(({ id: documentId, title, pdfUrl, mail }) => (
          <Row key={documentId}>
            <Stack grow>
              <Touchable role="link" onPress={() => void Linking.openURL(serverUrl(pdfUrl))}>
                <Text variant="strong">{title}</Text>
                <Badge {...MAIL[mail]} />
              </Touchable>
            </Stack>
            <IconButton
              icon="mail"
              label={`Отправить ещё раз: ${title}`}
              disabled={mail === 'sending' || resend.isPending}
              onPress={() =>
                resend.mutate(
                  { params: { id }, body: { documentId } },
                  { onSuccess: () => toast('Отправляем ещё раз') },
                )
              }
            />
          </Row>
        ))}
        <ErrorNotice error={attach.error ?? resend.error} />
        {isClosable && (
          <Row wrap>
            {closingKind.options.map((kind) => {
              const isThere = documents.some((document) => document.kind === kind);
              return (
                <Button
                  key={kind}
                  grow
                  variant="secondary"
                  icon={isThere ? 'retry' : 'plus'}
                  label={CLOSING_TITLES[kind]}
                  spokenLabel={`${isThere ? 'Заменить' : 'Загрузить'} PDF: ${CLOSING_TITLES[kind]}`}
                  loading={attach.isPending && attach.variables.params?.kind === kind}
                  onPress={() =>
                    pickFile('.pdf', (file) =>
                      attach.mutate({ params: { id, kind }, file, onSent: () => undefined }),
                    )
                  }
                />
              );
            })}
          </Row>
        )}
      </Card>
    </Section>
  );
}
