import type { ReactNode } from 'react';
import type { PlateScan } from '@/api/contract/plates';
import { Facts, Row, size, Stack } from '@/components/ui';
import { modelTitle } from '@/utils/chuck-title';
import { formatMoment } from '@/utils/moscow-time';
import { Photo } from '../Photo';

export function ScanCard({ scan, children }: { scan: PlateScan; children?: ReactNode }): ReactNode {
  return (
    <Row wrap gap="lg" align="flex-start">
      <Photo url={scan.photoUrl} label="Снимок патрона" />
      <Stack style={{ flexGrow: 1, flexBasis: size.side }}>
        <Facts
          items={[
            { label: 'Снято', value: formatMoment(scan.createdAt) },
            { label: 'Распознано', value: modelTitle(scan) || 'ничего' },
            { label: 'Текст на снимке', value: scan.text.join(' · ') },
            { label: 'По словам покупателя', value: scan.correction && modelTitle(scan.correction) },
          ]}
        />
        {children}
      </Stack>
    </Row>
  );
}
