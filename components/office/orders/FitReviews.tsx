import type { ReactNode } from 'react';
import type { FitReview } from '@/api/contract/office-orders';
import { Badge, Card, Row, Section, Stack, Text } from '@/components/ui';
import { FIT_KEYS, FIT_TITLES, formatFact } from '@/utils/fit/mounting';
import { ScanCard } from '../register/ScanCard';

function Comparison({ review: { chuck, product, measured } }: { review: FitReview }): ReactNode {
  const rows = FIT_KEYS.map((key) => ({
    cells: [
      FIT_TITLES[key],
      `${formatFact(chuck, key)}${measured.includes(key) ? ' (замер)' : ''}`,
      product[key] === null ? '—' : formatFact(product, key),
    ],
    differs: product[key] !== null && product[key] !== chuck[key],
  }));
  return (
    <Stack gap="xs" role="table" aria-label="Размеры патрона и товара">
      {[{ cells: ['Размер', 'Патрон', 'Товар'], differs: false }, ...rows].map(({ cells, differs }, row) => (
        <Row key={cells[0]} role="row" align="flex-start">
          {cells.map((cell, column) => (
            <Text
              key={column}
              grow
              role={row === 0 ? 'columnheader' : 'cell'}
              variant={row && column ? 'smallStrong' : 'small'}
              color={differs ? 'danger' : row && column ? 'text' : 'muted'}
            >
              {differs && column === 2 ? `≠ ${cell}` : cell}
            </Text>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

export function FitReviews({ fits }: { fits: FitReview[] }): ReactNode {
  if (fits.length === 0) return null;
  return (
    <Section title="Сверка размеров">
      {fits.map((review, index) => (
        <Card key={index}>
          <Text variant="strong">{`${review.sku} для: ${review.chuckTitle}`}</Text>
          <Text variant="small" color="muted">
            {review.name}
          </Text>
          {review.isRejected && <Badge tone="danger" label="По нашим данным не подходит" />}
          <Comparison review={review} />
          {review.scan ? <ScanCard scan={review.scan} /> : <Badge label="Покупатель не снимал этот патрон" />}
        </Card>
      ))}
    </Section>
  );
}
