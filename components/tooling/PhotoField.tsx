import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { AttachedPhoto } from '@/api/client/chat-draft';
import { call } from '@/api/client/session';
import { fileRoutes } from '@/api/contract/files';
import { pickFromGallery, takePhoto } from '@/components/scan/camera/photo';
import { uploadOf } from '@/components/scan/camera/upload';
import { Button, ErrorNotice, IconButton, Loading, Row, size, Stack, Text } from '@/components/ui';
import { PlatePhoto } from './ChuckCard';

export const PHOTO_UPLOAD = { mutationKey: ['chuck-photo'] };

export function PhotoField({
  photo,
  onChange,
}: {
  photo: AttachedPhoto | undefined;
  onChange(photo: AttachedPhoto | null): void;
}): ReactNode {
  const upload = useMutation({
    ...PHOTO_UPLOAD,
    mutationFn: async (uri: string) => call(fileRoutes.uploadPhoto, { file: await uploadOf(uri) }),
    onSuccess: (stored) => onChange(stored),
  });
  const pick = useMutation({
    mutationFn: (source: typeof takePhoto) => source(),
    onSuccess: (uri) => uri && upload.mutate(uri),
  });
  return (
    <Stack gap="sm">
      <Text variant="smallStrong">Фото маркировки</Text>
      {upload.isPending && <Loading />}
      {photo && !upload.isPending && (
        <Row align="flex-start">
          <PlatePhoto photo={photo} side={3 * size.target} />
          <IconButton icon="trash" color="muted" label="Убрать фото" onPress={() => onChange(null)} />
        </Row>
      )}
      <ErrorNotice error={pick.error ?? upload.error} />
      {upload.isError && (
        <Button
          variant="link"
          icon="retry"
          label="Отправить фото ещё раз"
          onPress={() => upload.mutate(upload.variables)}
        />
      )}
      <Row wrap>
        <Button grow variant="secondary" icon="camera" label="Снять" onPress={() => pick.mutate(takePhoto)} />
        <Button
          grow
          variant="secondary"
          icon="gallery"
          label="Из галереи"
          onPress={() => pick.mutate(pickFromGallery)}
        />
      </Row>
    </Stack>
  );
}
