import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useMountingSheet } from '@/api/client/mounting-sheet';
import type { MountingSheet } from '@/utils/mounting-sheet';
import { useChuckParam } from '../catalog/params';
import { DrawingView } from '../drawings/DrawingView';
import { Card, Facts, Notice, QueryState, Row, Screen, Section, Text } from '../ui';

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
  const { jawId } = useLocalSearchParams<{ jawId: string }>();
  const query = useMountingSheet(jawId, useChuckParam() ?? {});
  return (
    <Screen title="Монтажный лист">
      <QueryState query={query}>{(sheet) => <Contents {...sheet} />}</QueryState>
    </Screen>
  );
}
