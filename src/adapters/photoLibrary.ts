import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { PhotoLibrary } from '../services/types';
import { getCacheUri } from './cacheDirectory';
import { hasErrorCode } from './hasErrorCode';

/** From API level 29, MediaStore accepts new images without a permission. */
const MAX_STORAGE_PERMISSION_API_LEVEL = 28;
const IOS_DENIAL_CODES = ['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'];

/** Resolves with true where no request is needed. On iOS, saveAsset requests add-only access. */
async function requestStoragePermission(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version > MAX_STORAGE_PERMISSION_API_LEVEL) {
    return true;
  }
  const status = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
  );
  return status === PermissionsAndroid.RESULTS.GRANTED;
}

export const photoLibrary: PhotoLibrary = {
  async savePng(fileName) {
    if (!(await requestStoragePermission())) {
      return 'denied';
    }
    try {
      // The album option would require read access on iOS. With the patch in patches/, saveAsset
      // resolves without an asset.
      await CameraRoll.saveAsset(getCacheUri(fileName), { type: 'photo' });
      return 'saved';
    } catch (error) {
      if (IOS_DENIAL_CODES.some(code => hasErrorCode(error, code))) {
        return 'denied';
      }
      throw error;
    }
  },

  openSettings: () => Linking.openSettings(),
};
