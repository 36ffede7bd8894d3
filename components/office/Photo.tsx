import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { serverUrl } from '@/api/client/transport';
import { size, Touchable } from '../ui';

const SIDE = size.side / 2;

/** A thumbnail that opens the whole photo. */
export function Photo({ url, label }: { url: string; label: string }): ReactNode {
  return (
    <Touchable role="link" aria-label={label} onPress={() => void Linking.openURL(serverUrl(url))}>
      <Image
        source={serverUrl(url)}
        accessibilityLabel={label}
        style={{ width: SIDE, height: SIDE, borderRadius: size.radius }}
      />
    </Touchable>
  );
}
