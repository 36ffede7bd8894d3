import type { ReactNode } from 'react';
import { useCatalogCommand } from '@/api/client/office-catalog';
import { MAX_PRODUCT_PHOTOS, officeCatalogRoutes, type OfficeProduct } from '@/api/contract/office-catalog';
import { Button, Card, confirm, ErrorNotice, IconButton, Row, Section, Stack, Text } from '@/components/ui';
import { Photo } from '../Photo';
import { pickFile } from '../pick-file';

const REMOVAL = {
  title: 'Удалить фото?',
  message: 'Вернуть его будет нельзя.',
  confirmLabel: 'Удалить',
  danger: true,
};

export function ProductPhotos({ product: { id, photos } }: { product: OfficeProduct }): ReactNode {
  const add = useCatalogCommand(officeCatalogRoutes.addPhoto);
  const remove = useCatalogCommand(officeCatalogRoutes.removePhoto);
  return (
    <Section title="Фото">
      <Card>
        {photos.length === 0 && (
          <Text color="muted">Пока фото нет, покупатель видит чертёж по размерам.</Text>
        )}
        <Row wrap>
          {photos.map(({ id: photoId, url }, index) => (
            <Stack key={photoId} gap="none" align="center">
              <Photo url={url} label={`Фото ${index + 1}`} />
              <IconButton
                icon="trash"
                label={`Удалить фото ${index + 1}`}
                onPress={async () => (await confirm(REMOVAL)) && remove.mutate({ params: { id, photoId } })}
              />
            </Stack>
          ))}
        </Row>
        <ErrorNotice error={add.error ?? remove.error} />
        <Button
          variant="secondary"
          icon="gallery"
          label="Добавить фото"
          disabled={photos.length >= MAX_PRODUCT_PHOTOS}
          loading={add.isPending}
          onPress={() =>
            pickFile('image/*', (file) => add.mutate({ params: { id }, file, onSent: () => undefined }))
          }
        />
      </Card>
    </Section>
  );
}
