import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { ApiError } from '@/api/contract/errors';

/** A photo from the phone's own camera app, or null when the user backs out. */
export async function takePhoto(): Promise<string | null> {
  if (!(await requestCameraPermissionsAsync()).granted)
    throw new ApiError(
      'forbidden',
      'Разрешите доступ к камере в настройках телефона или выберите фото из галереи',
    );
  return (await launchCameraAsync({ mediaTypes: 'images', quality: 1 })).assets?.[0]?.uri ?? null;
}
