import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import type { AttachedPhoto } from '@/api/client/chat-draft';
import { reorder } from '@/api/client/tooling';
import { serverUrl, useIsOnline } from '@/api/client/transport';
import type { SavedChuck } from '@/api/contract/tooling';
import { openCart } from '@/components/cart/add-with-toast';
import { askAboutChuck } from '@/components/scan/ModelList';
import { Button, Card, ErrorNotice, Row, size, Stack, Text, useColors } from '@/components/ui';
import { formatDiameter } from '@/utils/format';

export function photoOf({ photoId, platePhotoUrl }: SavedChuck): AttachedPhoto | undefined {
  return photoId && platePhotoUrl ? { id: photoId, url: platePhotoUrl } : undefined;
}

export function PlatePhoto({ photo, side }: { photo: AttachedPhoto; side: number }): ReactNode {
  return (
    <Image
      source={{ uri: serverUrl(photo.url), cacheKey: photo.id }}
      // A private photo is not left on the device.
      cachePolicy="memory"
      accessibilityLabel="Фото маркировки"
      style={{ width: side, height: side, borderRadius: size.radius, backgroundColor: useColors().sunken }}
    />
  );
}

interface Props {
  saved: SavedChuck;
  /** Stands beside the name. */
  mark?: ReactNode;
  children?: ReactNode;
}

/** A saved chuck with its "Reorder". When the shop has nothing for it, that leads to a manager. */
export function ChuckCard({ saved, mark, children }: Props): ReactNode {
  const { title, diameterMm, notes } = saved;
  const photo = photoOf(saved);
  const diameter = diameterMm && formatDiameter(diameterMm);
  const isOnline = useIsOnline();
  const again = useMutation({
    mutationFn: () => reorder(saved),
    onSuccess: (isAdded) =>
      isAdded ? openCart() : askAboutChuck(diameter ? `${title}, ${diameter}` : title, photo),
  });
  return (
    <Card>
      <Row gap="md">
        {photo && <PlatePhoto photo={photo} side={size.target} />}
        <Stack gap="none" grow>
          <Text variant="heading">{title}</Text>
          {!!diameter && (
            <Text variant="small" color="muted">
              {diameter}
            </Text>
          )}
        </Stack>
        {mark}
      </Row>
      {!!notes && (
        <Text variant="small" numberOfLines={4}>
          {notes}
        </Text>
      )}
      <ErrorNotice error={again.error} />
      <Button
        variant="secondary"
        icon="cart"
        label="Заказать подходящие"
        spokenLabel={`Заказать подходящие: ${title}`}
        disabled={!isOnline}
        loading={again.isPending}
        onPress={again.mutate}
      />
      {children}
    </Card>
  );
}
