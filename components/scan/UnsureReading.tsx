import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { call } from '@/api/client/session';
import { chuckRoutes } from '@/api/contract/chucks';
import {
  plateRoutes,
  type PlateCandidate,
  type PlateCorrection,
  type PlateScanResult,
} from '@/api/contract/plates';
import { addChuck } from '@/components/tooling/chuck-draft';
import { Button, ErrorNotice, Notice, Section, Stack, TextField } from '@/components/ui';
import { keyOf, toLatin } from '@/utils/chuck-names-spelling';
import { parseDecimal } from '@/utils/format';
import { ModelList, OtherWays } from './ModelList';

interface Props {
  scan: PlateScanResult;
  onChosen(chuckModelId: string): void;
}

/** No product shows until the buyer has said which register model this is. */
export function UnsureReading({ scan, onChosen }: Props): ReactNode {
  const [brand, setBrand] = useState(scan.brand ?? '');
  const [model, setModel] = useState(scan.model ?? '');
  const [diameter, setDiameter] = useState(String(scan.diameterMm ?? ''));

  function keep(body: PlateCorrection): void {
    // The correction only teaches the shop, so its failure must not stop the buyer.
    call(plateRoutes.correctScan, { params: { id: scan.id }, body }).catch(() => undefined);
  }

  function choose({ id, ...named }: PlateCandidate): void {
    keep({ ...named, chuckModelId: id });
    onChosen(id);
  }

  const search = useMutation({
    async mutationFn() {
      const diameterMm = parseDecimal(diameter);
      const { items } = await call(chuckRoutes.listChuckModels, {
        query: { q: `${brand} ${model}`, limit: 20 },
      });
      const fitting = items.filter(
        (one) => diameterMm === null || [one.diameterMm, one.bodyDiameterMm].includes(diameterMm),
      );
      const [only, other] = fitting;
      if (only && !other && keyOf(toLatin(only.model)) === keyOf(toLatin(model))) choose(only);
      else keep({ brand, model, diameterMm });
      return fitting;
    },
  });
  const photo = { id: scan.photoId, url: scan.photoUrl };
  const candidates = search.data ?? scan.candidates;
  const choice = candidates.length > 0 && (
    <Section title="Возможно, это">
      <ModelList models={candidates} onChoose={choose} />
    </Section>
  );

  return (
    <>
      {!!scan.advice && !search.data && (
        <Notice tone="warning" title="Маркировка прочитана неуверенно" message={scan.advice} />
      )}
      {!search.data && choice}
      <Stack>
        <TextField label="Производитель" maxLength={40} value={brand} onChangeText={setBrand} />
        <TextField
          label="Модель"
          maxLength={50}
          autoCapitalize="characters"
          autoCorrect={false}
          value={model}
          onChangeText={setModel}
        />
        <TextField
          label="Диаметр, мм"
          hint="Типоразмер или диаметр корпуса"
          inputMode="decimal"
          value={diameter}
          onChangeText={setDiameter}
        />
        <ErrorNotice error={search.error} />
        <Button
          label="Подтвердить"
          disabled={!model.trim()}
          loading={search.isPending}
          onPress={search.mutate}
        />
      </Stack>
      {search.data && choice}
      {search.data?.length === 0 && (
        <Notice
          title="Такой модели в нашем справочнике нет"
          message="Проверьте написание и диаметр или измерьте крепление кулачка."
        >
          <Button
            variant="link"
            label="Сохранить как мой патрон"
            onPress={() => addChuck({ brand, model, diameterMm: diameter, photo })}
          />
        </Notice>
      )}
      <OtherWays about={`${brand} ${model}`} photo={photo} />
    </>
  );
}
