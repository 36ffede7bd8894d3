import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { discard, sendMessage, type Unsent } from '@/api/client/chat-socket';
import { serverUrl } from '@/api/client/transport';
import { Badge, Button, Card, FieldError, Row, Sheet, size, Text, Touchable, useColors } from '../ui';

interface Props {
  /** Null for the reader's own message. */
  author: string | null;
  text: string;
  imageUrl: string | null;
}

function Photo({ url }: { url: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const source = { uri: serverUrl(url) };
  return (
    <>
      <Touchable aria-label="Открыть фото" onPress={() => setIsOpen(true)}>
        <Image
          source={source}
          accessibilityLabel="Фото в чате"
          cachePolicy="memory"
          style={{ width: 4 * size.target, aspectRatio: 4 / 3, borderRadius: size.radius }}
        />
      </Touchable>
      <Sheet title="Фото" visible={isOpen} onClose={() => setIsOpen(false)}>
        <Image
          source={source}
          accessibilityLabel="Фото целиком"
          cachePolicy="memory"
          contentFit="contain"
          style={{ aspectRatio: 1 }}
        />
      </Sheet>
    </>
  );
}

export function Bubble({ author, text, imageUrl }: Props): ReactNode {
  const { marked } = useColors();
  return (
    <Card padding="md" gap="xs" style={author === null && { backgroundColor: marked, borderColor: marked }}>
      {author !== null && (
        <Text variant="label" color="muted">
          {author}
        </Text>
      )}
      {imageUrl && <Photo url={imageUrl} />}
      {text !== '' && <Text selectable>{text}</Text>}
    </Card>
  );
}

export function UnsentBubble({ message, imageUrl, refusal }: Unsent): ReactNode {
  return (
    <>
      <Bubble author={null} text={message.text} imageUrl={imageUrl} />
      {refusal ? (
        <>
          <FieldError message={`Не отправлено. ${refusal}`} />
          <Row gap="lg" justify="flex-end">
            <Button variant="link" label="Удалить" onPress={() => discard(message.id)} />
            <Button variant="link" label="Повторить" onPress={() => sendMessage(message, imageUrl)} />
          </Row>
        </>
      ) : (
        <Badge icon="clock" label="Отправляется" />
      )}
    </>
  );
}
