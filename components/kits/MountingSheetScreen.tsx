import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { mountingSheetPdfUrl, useMountingFacts } from '@/api/client/mounting-sheet';
import { composeMountingSheet, SHEET_TITLE, type MountingSheet } from '@/utils/mounting-sheet';
import { useChuckParam } from '../catalog/params';
import { DrawingView } from '../drawings/DrawingView';
import { SHARE_LABEL, sharePdf } from '../orders/pdf/share-pdf';
import { Button, Card, ErrorNotice, Facts, Notice, QueryState, Row, Screen, Section, Text } from '../ui';

function Contents({ subject, warnings, drawing, figures, procedures }: MountingSheet): ReactNode {
  return (
    <>
      <Text variant="strong">{subject}</Text>
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      <Card>
        {drawing && (
          <DrawingView drawing={drawing} label="Разрез: кулачок, винт и сухарь, размеры в миллиметрах" />
        )}
        <Facts items={figures} />
      </Card>
      {procedures.map(({ title, steps }) => (
        <Section key={title} title={title}>
          <Card>
            {steps.map((step, index) => (
              <Row key={step} align="flex-start">
                <Text variant="strong" color="muted">
                  {index + 1}.
                </Text>
                <Text grow>{step}</Text>
              </Row>
            ))}
          </Card>
        </Section>
      ))}
    </>
  );
}

export function MountingSheetScreen(): ReactNode {
  const { jawId, ordered } = useLocalSearchParams<{ jawId: string; ordered?: string }>();
  const query = { jawId, ordered, ...useChuckParam() };
  const facts = useMountingFacts(query);
  const share = useMutation({ mutationFn: () => sharePdf(mountingSheetPdfUrl(query), `${SHEET_TITLE}.pdf`) });
  const footer = facts.data && (
    <>
      <ErrorNotice error={share.error} />
      <Button icon="share" label={SHARE_LABEL} loading={share.isPending} onPress={share.mutate} />
    </>
  );
  return (
    <Screen title={SHEET_TITLE} footer={footer}>
      <QueryState query={facts}>{(known) => <Contents {...composeMountingSheet(known)} />}</QueryState>
    </Screen>
  );
}
