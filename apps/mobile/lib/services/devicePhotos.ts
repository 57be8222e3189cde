import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import type { PhotoPickResult, PhotoSource } from './files';

/** The server stores no larger photo. */
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Encodes the pixels as a new JPEG, which also converts HEIC and drops the location metadata. */
async function resizePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker may report a size of 0, so the decoded image is measured instead.
  const original = await context.renderAsync();
  const longerSide = original.width >= original.height ? 'width' : 'height';
  const resized = await context
    .resize({ [longerSide]: Math.min(original[longerSide], MAX_SIDE_PIXELS) })
    .renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The garbage collector does not see the size of a native bitmap.
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return result.uri;
}

/** The library needs no permission: the system's picker hands over only the chosen photo. */
export async function pickDevicePhoto(source: PhotoSource): Promise<PhotoPickResult> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
  return asset ? { status: 'picked', uri: await resizePhoto(asset.uri) } : { status: 'cancelled' };
}
