import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import type { PlateScanResult } from '@/api/contract/plates';
import { Badge, Button, Card, Row, Screen, size, Stack, Text } from '@/components/ui';
import { ChuckJaws } from './ChuckJaws';
import { UnsureReading } from './UnsureReading';

interface Props {
  scan: PlateScanResult;
  photoUri: string;
  onRetake(): void;
}

export function ScanResult({ scan, photoUri, onRetake }: Props): ReactNode {
  const [chuckModelId, setChuckModelId] = useState(scan.chuckModelId);
  const isAsRead = chuckModelId !== null && chuckModelId === scan.chuckModelId;
  const photo = (
    <Card padding="sm">
      <Row gap="md">
        <Image
          source={{ uri: photoUri }}
          accessibilityLabel="Ваше фото"
          style={{ width: size.target * 1.5, aspectRatio: 1, borderRadius: size.radius }}
        />
        <Stack grow gap="none" align="flex-start">
          {chuckModelId && !isAsRead ? (
            <Text variant="small">Модель выбрали вы</Text>
          ) : (
            <Badge
              tone={isAsRead ? 'success' : 'warning'}
              label={`Уверенность ${Math.floor(scan.confidence * 100)}%`}
            />
          )}
          <Row gap="lg" wrap>
            <Button variant="link" label="Переснять" onPress={onRetake} />
            {chuckModelId && (
              <Button variant="link" label="Не тот патрон" onPress={() => setChuckModelId(null)} />
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
  if (chuckModelId)
    return (
      <ChuckJaws chuck={{ chuckModelId }} photo={{ id: scan.photoId, url: scan.photoUrl }}>
        {photo}
      </ChuckJaws>
    );
  return (
    <Screen title="Проверьте патрон">
      {photo}
      <UnsureReading scan={scan} onChosen={setChuckModelId} />
    </Screen>
  );
}
