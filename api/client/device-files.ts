import { Paths } from 'expo-file-system';

// Shared documents, the camera's photos, and the copies that the gallery and the resizer make.
const PERSONAL = /\.(pdf|jpe?g)$|^Image(Picker|Manipulator)$/i;

export function removePersonalFiles(): void {
  for (const entry of Paths.cache.list()) if (PERSONAL.test(entry.name)) entry.delete();
}
