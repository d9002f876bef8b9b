import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { LocalFile } from '../../sync/commands';

export type PhotoOrigin = 'library' | 'camera';
type PickResult = LocalFile | 'cancelled' | 'permission_denied';

/** At this size and quality a JPEG of random noise, the worst case, stays below MAX_UPLOAD_BYTES. */
const MAX_DIMENSION = 1920;
const JPEG_QUALITY = 0.75;

/** The manipulator applies the EXIF orientation when it loads a file, and writes no metadata. */
async function shrinkPhoto(uri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's dimensions can be 0, so they are read from the loaded image.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_DIMENSION) {
    context.resize(width > height ? { width: MAX_DIMENSION } : { height: MAX_DIMENSION });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const sharedObject of [context, original, image]) sharedObject.release();
  return { uri: result.uri, name: 'photo.jpg', type: 'image/jpeg' };
}

/** Resolves to an upright JPEG in the cache directory. Rejects where the camera or the file is unusable. */
export async function pickPhoto(origin: PhotoOrigin): Promise<PickResult> {
  const [requestPermission, launchPicker] =
    origin === 'camera'
      ? [ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync]
      : [ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync];
  if (!(await requestPermission()).granted) return 'permission_denied';
  const asset = (await launchPicker({ mediaTypes: ['images'] })).assets?.[0];
  return asset ? shrinkPhoto(asset.uri) : 'cancelled';
}
