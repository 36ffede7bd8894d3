import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useMissedScans } from '@/api/client/office-catalog';
import type { OfficePlateScan } from '@/api/contract/plates';
import { Button, Facts, Row, Stack } from '@/components/ui';
import { OfficeScreen } from '../OfficeScreen';
import { PAGE_SIZE, PagedList } from '../PagedList';
import { ScanCard } from './ScanCard';

function openModel(scan: OfficePlateScan): void {
  const { chuckModelId, brand, model } = scan.correction ?? scan;
  const params = chuckModelId ? { id: chuckModelId } : { id: 'new', brand: brand ?? '', model: model ?? '' };
  router.push({ pathname: '/office/register/[id]', params });
}

export default function MissedScansPage(): ReactNode {
  const [offset, setOffset] = useState(0);
  const empty = {
    title: 'Все снимки распознаны',
    message: 'Здесь появятся патроны, которых не нашлось в реестре.',
  };
  return (
    <OfficeScreen title="Нераспознанные снимки">
      <PagedList
        query={useMissedScans({ limit: PAGE_SIZE, offset })}
        offset={offset}
        onTurn={setOffset}
        empty={empty}
      >
        {(scan) => (
          <Stack key={scan.id} padding="md">
            <ScanCard scan={scan}>
              <Facts items={[{ label: 'Покупатель', value: scan.buyerEmail }]} />
              <Row justify="flex-end">
                <Button
                  variant="secondary"
                  label={scan.correction?.chuckModelId ? 'Открыть модель' : 'Добавить в реестр'}
                  onPress={() => openModel(scan)}
                />
              </Row>
            </ScanCard>
          </Stack>
        )}
      </PagedList>
    </OfficeScreen>
  );
}
