import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRouteMutation } from '@/api/client/queries';
import { useSavedChucks } from '@/api/client/tooling';
import { messageOf } from '@/api/client/transport';
import { toolingRoutes } from '@/api/contract/tooling';
import { Button, toast } from '@/components/ui';
import { chuckKey, type ChuckRef } from '@/utils/fit/chuck';

/** For a screen's header. A guest, who has nowhere to save a chuck, sees nothing. */
export function SaveChuck({ chuck, photoId }: { chuck: ChuckRef; photoId?: string }): ReactNode {
  const saved = useSavedChucks().data?.items;
  const save = useRouteMutation(toolingRoutes.saveChuck, [toolingRoutes.listChucks]);
  if (!saved) return null;
  if (saved.some((one) => chuckKey(one.chuck) === chuckKey(chuck))) {
    return (
      <Button variant="onChrome" icon="check" label="Сохранён" onPress={() => router.push('/tooling')} />
    );
  }
  return (
    <Button
      variant="onChrome"
      label="Сохранить"
      spokenLabel="Сохранить как мой патрон"
      loading={save.isPending}
      onPress={() =>
        save.mutate({ body: { chuck, photoId } }, { onError: (error) => toast(messageOf(error)) })
      }
    />
  );
}
