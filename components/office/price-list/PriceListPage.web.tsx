import { useState, type ReactNode } from 'react';
import { useCatalogCommand } from '@/api/client/office-catalog';
import { useRouteMutation } from '@/api/client/queries';
import { serverUrl } from '@/api/client/transport';
import { MAX_UPLOAD_BYTES } from '@/api/contract/common';
import { priceListRoutes } from '@/api/contract/price-lists';
import { Button, Card, ErrorNotice, Notice, Row, Text, useColors } from '@/components/ui';
import { OfficeScreen } from '../OfficeScreen';
import { pickFile } from '../pick-file';
import { Preview } from './Preview';

function Progress({ sent, isApplying }: { sent: number; isApplying: boolean }): ReactNode {
  const step =
    sent < 1
      ? `Загружаем файл: ${Math.round(sent * 100)}%`
      : isApplying
        ? 'Записываем изменения…'
        : 'Проверяем строки…';
  return (
    <Card role="status">
      <Text>{step}</Text>
      <progress
        aria-label={step}
        value={sent < 1 ? sent : undefined}
        style={{ width: '100%', accentColor: useColors().accent }}
      />
    </Card>
  );
}

export default function PriceListPage(): ReactNode {
  const [file, setFile] = useState<File>();
  const [sent, setSent] = useState(0);
  const reading = useCatalogCommand(priceListRoutes.importPriceList);
  const link = useRouteMutation(priceListRoutes.linkExport);
  const report = reading.data;
  const isTooLarge = (file?.size ?? 0) > MAX_UPLOAD_BYTES;

  function send(chosen: File, apply: boolean): void {
    setFile(chosen);
    setSent(0);
    if (chosen.size > MAX_UPLOAD_BYTES) reading.reset();
    else reading.mutate({ file: chosen, query: { apply }, onSent: setSent });
  }

  const isReady =
    file && report && !report.isApplied && report.errors.length === 0 && report.changed + report.created > 0;
  return (
    <OfficeScreen
      title="Прайс-лист"
      footer={isReady && <Button label="Применить изменения" onPress={() => send(file, true)} />}
    >
      <Card>
        <Text>
          Файл XLSX, XLS или CSV со столбцами «Артикул», «Цена» и «Остаток» обновит цены и остатки. Чтобы
          добавить товары или поправить размеры, выгрузите каталог, дополните его и загрузите обратно.
        </Text>
        <Row wrap>
          <Button
            variant={isReady ? 'secondary' : 'primary'}
            icon="document"
            label="Выбрать файл"
            disabled={reading.isPending}
            onPress={() => pickFile('.xlsx,.xls,.csv,.txt', (chosen) => send(chosen, false))}
          />
          <Button
            variant="secondary"
            icon="share"
            label="Выгрузить каталог"
            loading={link.isPending}
            onPress={() => link.mutate({}, { onSuccess: ({ url }) => location.assign(serverUrl(url)) })}
          />
        </Row>
      </Card>
      {isTooLarge && <Notice tone="danger" message="Файл больше 20 МБ. Разделите его на части" />}
      <ErrorNotice error={reading.error ?? link.error} />
      {reading.isPending && <Progress sent={sent} isApplying={reading.variables.query?.apply === true} />}
      {file && report && <Preview name={file.name} report={report} />}
    </OfficeScreen>
  );
}
