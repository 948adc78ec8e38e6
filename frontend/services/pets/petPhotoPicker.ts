import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

/** Sharp in the Home ring at 3× density, and small enough for Android's 25 MB backup quota. */
const PHOTO_WIDTH_PX = 720;
const JPEG_QUALITY = 0.85;

/** Opens the system photo picker, which needs no permission. Resolves to null on cancel. */
export async function pickPetPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1] });
  return assets?.[0]?.uri ?? null;
}

/** Returns a photo that was picked while Android destroyed the app's activity, or null. */
export async function recoverPickedPetPhoto(): Promise<string | null> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
}

export async function resizePetPhoto(sourceUri: string): Promise<string> {
  const image = await ImageManipulator.manipulate(sourceUri)
    .resize({ width: PHOTO_WIDTH_PX })
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return uri;
}
