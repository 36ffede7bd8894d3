import { zodResolver } from '@hookform/resolvers/zod';
import { useIsMutating } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { AttachedPhoto } from '@/api/client/chat-draft';
import { useRouteMutation, useRouteQuery } from '@/api/client/queries';
import { useSavedChucks } from '@/api/client/tooling';
import { chuckRoutes } from '@/api/contract/chucks';
import { ApiError } from '@/api/contract/errors';
import type { PlateCandidate } from '@/api/contract/plates';
import { chuckDetails, toolingRoutes, type SavedChuck } from '@/api/contract/tooling';
import { RequireAccount } from '@/components/account/RequireAccount';
import { ModelList } from '@/components/scan/ModelList';
import {
  Button,
  EmptyState,
  ErrorNotice,
  FormField,
  QueryState,
  Screen,
  size,
  Stack,
  useLeaveQuestion,
} from '@/components/ui';
import { formatDecimal, parseDecimal } from '@/utils/format';
import { useChuckDraft, type ChuckDraft } from './chuck-draft';
import { photoOf } from './ChuckCard';
import { PHOTO_UPLOAD, PhotoField } from './PhotoField';

const TITLE = 'Мой патрон';

const chuckForm = chuckDetails.omit({ photoId: true }).extend({
  diameterMm: z
    .string()
    .transform((typed) => (typed.trim() ? (parseDecimal(typed) ?? NaN) : null))
    .pipe(chuckDetails.shape.diameterMm),
  photo: z.custom<AttachedPhoto>().nullish(),
});

function draftOf(saved: SavedChuck): ChuckDraft {
  const { brand, model, diameterMm, notes, title } = saved;
  const diameter = diameterMm ? formatDecimal(diameterMm) : '';
  return { brand, model: model || title, diameterMm: diameter, notes, photo: photoOf(saved) };
}

/** The register's models that the typed names may stand for, until they are one's own. */
function Suggestions({
  brand,
  model,
  onChoose,
}: Pick<ChuckDraft, 'brand' | 'model'> & { onChoose(model: PlateCandidate): void }): ReactNode {
  const q = useDeferredValue(`${brand} ${model}`.trim().slice(0, 100));
  const options = { enabled: q !== '', keepPrevious: true };
  const items =
    useRouteQuery(chuckRoutes.listChuckModels, { query: { q, limit: 3 } }, options).data?.items ?? [];
  const isChosen = items.some((one) => one.brand === brand && one.model === model);
  return model.trim() && items.length > 0 && !isChosen ? (
    <ModelList models={items} onChoose={onChoose} />
  ) : null;
}

function ChuckForm({ id, draft }: { id: string; draft: ChuckDraft }): ReactNode {
  const { control, handleSubmit, setValue, setError, formState } = useForm({
    resolver: zodResolver(chuckForm),
    defaultValues: draft,
  });
  const [brand, model] = useWatch({ control, name: ['brand', 'model'] });
  const photo = useController({ control, name: 'photo' }).field;
  const isUploading = useIsMutating(PHOTO_UPLOAD) > 0;
  const save = useRouteMutation(toolingRoutes.putChuck, [toolingRoutes.listChucks]);
  useLeaveQuestion(formState.isDirty && !save.isSuccess);
  useEffect(() => {
    if (save.isSuccess) router.dismissTo('/tooling');
  }, [save.isSuccess]);

  const wrongDiameter = (error: unknown): string | undefined =>
    error instanceof ApiError ? error.fields?.diameterMm : undefined;
  const submit = handleSubmit(({ photo: attached, ...details }) =>
    save.mutate(
      { params: { id }, body: { ...details, photoId: attached?.id } },
      {
        onError: (error) => wrongDiameter(error) && setError('diameterMm', { message: wrongDiameter(error) }),
      },
    ),
  );
  function choose(listed: PlateCandidate): void {
    const changed = { shouldDirty: true, shouldValidate: true };
    setValue('brand', listed.brand, changed);
    setValue('model', listed.model, changed);
    setValue('diameterMm', formatDecimal(listed.diameterMm), changed);
  }

  const footer = (
    <>
      {!wrongDiameter(save.error) && <ErrorNotice error={save.error} />}
      <Button label="Сохранить" disabled={isUploading} loading={save.isPending} onPress={submit} />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <Stack>
        <FormField control={control} name="brand" label="Производитель" autoCorrect={false} />
        <FormField
          control={control}
          name="model"
          label="Модель"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Suggestions brand={brand} model={model} onChoose={choose} />
        <FormField
          control={control}
          name="diameterMm"
          label="Диаметр, мм"
          hint="Типоразмер или диаметр корпуса"
          inputMode="decimal"
        />
        <FormField
          control={control}
          name="notes"
          label="Заметки"
          hint="Станок, цех, особенности наладки"
          multiline
          textAlignVertical="top"
          style={{ minHeight: 2 * size.target }}
        />
      </Stack>
      <PhotoField photo={photo.value ?? undefined} onChange={photo.onChange} />
    </Screen>
  );
}

function NewChuck(): ReactNode {
  // The id is chosen here, so that saving again after a lost reply adds no second chuck.
  const [id] = useState(() => randomUUID());
  return <ChuckForm id={id} draft={useChuckDraft()} />;
}

function SavedChuckForm({ id }: { id: string }): ReactNode {
  const chucks = useSavedChucks();
  const saved = chucks.data?.items.find((one) => one.id === id);
  if (saved) return <ChuckForm id={id} draft={draftOf(saved)} />;
  const action = { label: 'Моя оснастка', onPress: () => router.dismissTo('/tooling') };
  return (
    <Screen title={TITLE}>
      <QueryState query={chucks}>
        {() => <EmptyState icon="wrench" title="Патрон не найден" action={action} />}
      </QueryState>
    </Screen>
  );
}

export function ChuckFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <RequireAccount title={TITLE}>{id ? <SavedChuckForm id={id} /> : <NewChuck />}</RequireAccount>;
}
