import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoService } from '../photos';

const MAX_SIDE_PIXELS = 1_600;
const JPEG_QUALITY = 0.8;

// At quality 1, Android copies the file instead of decoding the full-size bitmap.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

export const pickPhotos: PhotoService['pickPhotos'] = async (source, maxCount) => {
  if (source === 'camera') {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    return (await ImagePicker.launchCameraAsync(PICKER_OPTIONS)).assets ?? [];
  }
  // The system's picker runs outside the app, so it needs no permission.
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  // Older Android pickers ignore selectionLimit.
  return assets?.slice(0, maxCount) ?? [];
};

export const shrinkPhoto: PhotoService['shrinkPhoto'] = async ({ uri, width, height }) => {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > MAX_SIDE_PIXELS) {
      context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    }
    const image = await context.renderAsync();
    const file = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return file.uri;
  } finally {
    context.release();
  }
};
