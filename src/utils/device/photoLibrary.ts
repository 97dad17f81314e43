import { launchImageLibrary } from 'react-native-image-picker';
import { PHOTO_MAX_PIXELS } from '../chart/chart';
import type { PhotoLibrary } from './photoLibrary.types';

export const photoLibrary: PhotoLibrary = {
  async pick() {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: PHOTO_MAX_PIXELS,
      maxHeight: PHOTO_MAX_PIXELS,
      // Below 1, the picker re-encodes HEIC and WebP too, into a file whose orientation we can read.
      quality: 0.9,
    });
    if (didCancel) return { outcome: 'cancelled' };
    if (errorCode === 'permission') return { outcome: 'denied' };
    const uri = assets?.[0]?.uri;
    return uri ? { outcome: 'picked', photo: { uri, isMirrored: false } } : { outcome: 'failed' };
  },
};
