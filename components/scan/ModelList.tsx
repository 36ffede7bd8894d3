import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { AttachedPhoto } from '@/api/client/chat-draft';
import type { PlateCandidate } from '@/api/contract/plates';
import { askManager } from '@/components/chat/ask-manager';
import { List, ListRow } from '@/components/ui';
import { modelTitle } from '@/utils/chuck-title';
import { formatDiameter } from '@/utils/format';

export function ModelList({
  models,
  onChoose,
}: {
  models: PlateCandidate[];
  onChoose(model: PlateCandidate): void;
}): ReactNode {
  return (
    <List>
      {models.map((one) => (
        <ListRow
          key={one.id}
          title={modelTitle(one)}
          subtitle={formatDiameter(one.diameterMm)}
          onPress={() => onChoose(one)}
        />
      ))}
    </List>
  );
}

export function askAboutChuck(about: string, photo?: AttachedPhoto): void {
  askManager(`Помогите подобрать кулачки. Патрон: ${about.trim()}`, photo);
}

/** For a chuck that neither the photo nor the register names. */
export function OtherWays({ about, photo }: { about: string; photo?: AttachedPhoto }): ReactNode {
  return (
    <List>
      <ListRow
        icon="ruler"
        title="Измерить крепление"
        subtitle="Нужен штангенциркуль"
        onPress={() => router.push('/chuck/measure')}
      />
      <ListRow icon="chat" title="Спросить менеджера" onPress={() => askAboutChuck(about, photo)} />
    </List>
  );
}
