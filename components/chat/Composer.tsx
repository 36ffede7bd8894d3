import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { editDraft, EMPTY_DRAFT, useDrafts } from '@/api/client/chat-draft';
import { sendMessage } from '@/api/client/chat-socket';
import { call } from '@/api/client/session';
import { serverUrl } from '@/api/client/transport';
import { MAX_MESSAGE_LENGTH } from '@/api/contract/chat';
import { fileRoutes } from '@/api/contract/files';
import { pickFromGallery, takePhoto } from '../scan/camera/photo';
import { uploadOf } from '../scan/camera/upload';
import {
  Badge,
  Button,
  Card,
  ErrorNotice,
  IconButton,
  Row,
  Sheet,
  size,
  Stack,
  Text,
  TextField,
} from '../ui';

interface Props {
  threadId: string;
  draftKey: string;
  /** In the dative: «менеджеру». */
  addressee: string;
  canSend: boolean;
}

const isWeb = Platform.OS === 'web';

export function Composer({ threadId, draftKey, addressee, canSend }: Props): ReactNode {
  const { text, photo, toManager } = useDrafts((drafts) => drafts[draftKey]) ?? EMPTY_DRAFT;
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const attach = useMutation({
    async mutationFn(pick: () => Promise<string | null>) {
      const uri = await pick().finally(() => setIsChoosingSource(false));
      if (uri)
        editDraft(draftKey, { photo: await call(fileRoutes.uploadPhoto, { file: await uploadOf(uri) }) });
    },
  });
  const isReady = canSend && !attach.isPending && (text.trim() !== '' || photo !== null);

  function send(): void {
    if (!isReady) return;
    sendMessage(
      { id: randomUUID(), threadId, text: text.trim(), photoId: photo?.id, toManager },
      photo?.url ?? null,
    );
    editDraft(draftKey, EMPTY_DRAFT);
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <Card padding="sm" gap="sm" style={{ borderRadius: 0 }}>
      <ErrorNotice error={attach.error} />
      {!canSend && <Badge icon="offline" tone="warning" label="Нет связи с чатом, отправка недоступна" />}
      {attach.isPending && <Badge icon="clock" label="Загружаем фото…" />}
      {photo && (
        <Row>
          <Image
            source={{ uri: serverUrl(photo.url) }}
            accessibilityLabel="Приложенное фото"
            style={{ width: size.target, aspectRatio: 1, borderRadius: size.radius }}
          />
          <Text variant="small" grow>
            Фото приложено
          </Text>
          <IconButton icon="close" label="Убрать фото" onPress={() => editDraft(draftKey, { photo: null })} />
        </Row>
      )}
      <Row gap="xs" align="flex-end">
        <IconButton
          icon="camera"
          label="Приложить фото"
          disabled={!canSend || attach.isPending}
          onPress={() => (isWeb ? attach.mutate(pickFromGallery) : setIsChoosingSource(true))}
        />
        <Stack grow>
          <TextField
            label={`Сообщение ${toManager ? 'менеджеру' : addressee}`}
            multiline
            maxLength={MAX_MESSAGE_LENGTH}
            value={text}
            onChangeText={(typed) =>
              editDraft(draftKey, { text: typed, toManager: toManager && (typed !== '' || photo !== null) })
            }
            onKeyPress={isWeb ? sendOnEnter : undefined}
            numberOfLines={text.length > 60 || text.includes('\n') ? 4 : 2}
          />
        </Stack>
        <IconButton icon="send" color="accentText" label="Отправить" disabled={!isReady} onPress={send} />
      </Row>
      <Sheet title="Приложить фото" visible={isChoosingSource} onClose={() => setIsChoosingSource(false)}>
        <Button icon="camera" label="Снять" onPress={() => attach.mutate(takePhoto)} />
        <Button
          variant="secondary"
          icon="gallery"
          label="Выбрать из галереи"
          onPress={() => attach.mutate(pickFromGallery)}
        />
      </Sheet>
    </Card>
  );
}
