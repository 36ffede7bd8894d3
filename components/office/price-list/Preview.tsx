import { useState, type ReactNode } from 'react';
import type { PriceListReport, RowMessage } from '@/api/contract/price-lists';
import { Button, Card, Facts, List, Notice, Row, Section, size, Text } from '@/components/ui';

const PAGE = 50;

function Rows({
  title,
  rows,
  total = rows.length,
}: {
  title: string;
  rows: RowMessage[];
  total?: number;
}): ReactNode {
  const [shown, setShown] = useState(PAGE);
  if (rows.length === 0) return null;
  return (
    <Section
      title={total > rows.length ? `${title}: первые ${rows.length} из ${total}` : `${title}: ${total}`}
    >
      <List>
        {rows.slice(0, shown).map(({ row, message }, index) => (
          <Row key={index} padding="md" gap="md" align="flex-start">
            <Text variant="smallStrong" style={{ minWidth: 2 * size.target, flexShrink: 0 }}>
              Строка {row}
            </Text>
            <Text variant="small" grow>
              {message}
            </Text>
          </Row>
        ))}
      </List>
      {shown < rows.length && (
        <Button variant="secondary" label="Показать ещё" onPress={() => setShown(shown * 3)} />
      )}
    </Section>
  );
}

function Verdict({
  report: { errors, isApplied, changed, created },
}: {
  report: PriceListReport;
}): ReactNode {
  if (isApplied) return <Notice tone="success" title="Прайс-лист применён" />;
  if (errors.length > 0) {
    return (
      <Notice
        tone="danger"
        title="В файле есть ошибки"
        message="Каталог не изменён. Исправьте строки ниже и выберите файл снова."
      />
    );
  }
  return changed + created === 0 ? (
    <Notice title="Каталог уже такой, как в файле" />
  ) : (
    <Notice title="Ошибок нет" message="Проверьте изменения и примените их." />
  );
}

export function Preview({ name, report }: { name: string; report: PriceListReport }): ReactNode {
  const { rows, errors, skipped, changes, changed, created, unmentioned, columns } = report;
  return (
    <>
      <Verdict report={report} />
      <Card>
        <Facts
          items={[
            { label: 'Файл', value: name },
            { label: 'Прочитаны столбцы', value: columns.read.join('; ') },
            { label: 'Не читаем', value: columns.ignored.join('; ') },
            { label: 'Строк с товарами', value: String(rows.length) },
            { label: 'Товаров с изменениями', value: String(changed) },
            { label: 'Новых товаров', value: String(created) },
            { label: 'Нет в файле, останутся как были', value: String(unmentioned) },
          ]}
        />
      </Card>
      <Rows title="Ошибки" rows={errors} />
      <Rows title="Изменения" rows={changes} total={errors.length > 0 ? changes.length : changed + created} />
      <Rows title="Пропущены" rows={skipped} />
    </>
  );
}
