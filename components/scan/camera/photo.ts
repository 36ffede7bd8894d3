import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { ApiError } from '@/api/contract/errors';
import { PLATE_PHOTO_SIDE_PX } from '@/api/contract/plates';

/** The chosen picture's address, or null when the buyer backs out. */
export async function pickFromGallery(): Promise<string | null> {
  return (await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 })).assets?.[0]?.uri ?? null;
}

/** The same from the system's own camera, for a photo that is only kept and not read. */
export async function takePhoto(): Promise<string | null> {
  if (!(await requestCameraPermissionsAsync()).granted)
    throw new ApiError(
      'forbidden',
      'Нет доступа к камере. Разрешите её в настройках или выберите фото из галереи',
    );
  return (await launchCameraAsync({ quality: 1 })).assets?.[0]?.uri ?? null;
}

/** A JPEG no larger than the reader needs. Rejects when the device cannot open the picture. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const longerSide = original.width > original.height ? 'width' : 'height';
  const image =
    original[longerSide] > PLATE_PHOTO_SIDE_PX
      ? await ImageManipulator.manipulate(original)
          .resize({ [longerSide]: PLATE_PHOTO_SIDE_PX })
          .renderAsync()
      : original;
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.88 })).uri;
}
