import type { PhotoLibrary } from '../../services/types';
import {
  ANDROID_API_28,
  ANDROID_API_33,
  createNativeError,
  DEVICES,
  IPHONE,
  simulateDevice,
  type Device,
} from './support/devices';
import { createFileSystem } from './support/fileSystem';

function loadPhotoLibrary(device: Device) {
  const fileSystem = createFileSystem(device);
  // The patched native module resolves with null.
  const saveToCameraRoll = jest.fn().mockResolvedValue(null);
  const requestPermission = jest.fn().mockResolvedValue('granted');
  const eventEmitterMethods = { addListener: jest.fn(), removeListeners: jest.fn() };
  simulateDevice(device, {
    ReactNativeFs: fileSystem.nativeModule,
    RNCCameraRoll: { saveToCameraRoll, ...eventEmitterMethods },
    RNCCameraRollPermission: eventEmitterMethods,
    PermissionsAndroid: { requestPermission },
  });
  const photoLibrary: PhotoLibrary = require('../photoLibrary').photoLibrary;
  return { photoLibrary, saveToCameraRoll, requestPermission, ...fileSystem };
}

describe.each(DEVICES)('photoLibrary on $name', device => {
  it('resolves with saved after a successful write', async () => {
    const { photoLibrary } = loadPhotoLibrary(device);

    expect(await photoLibrary.savePng('Corner A.png')).toBe('saved');
  });

  it('passes an encoded file URI and no album', async () => {
    const { photoLibrary, saveToCameraRoll, cacheDirectory } = loadPhotoLibrary(device);

    await photoLibrary.savePng('Corner A.png');

    expect(saveToCameraRoll).toHaveBeenCalledWith(`file://${cacheDirectory}/Corner%20A.png`, {
      type: 'photo',
      album: '',
    });
  });

  it('opens the system settings', async () => {
    const { photoLibrary } = loadPhotoLibrary(device);

    await photoLibrary.openSettings();

    expect(require('react-native').Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

it.each([
  { device: IPHONE, code: 'E_UNABLE_TO_SAVE' },
  { device: ANDROID_API_28, code: 'E_UNABLE_TO_LOAD' },
  { device: ANDROID_API_28, code: 'E_UNABLE_TO_SAVE' },
  { device: ANDROID_API_33, code: 'EUNSPECIFIED' },
])('rejects a write that fails with $code on $device.name', async ({ device, code }) => {
  const { photoLibrary, saveToCameraRoll } = loadPhotoLibrary(device);
  saveToCameraRoll.mockRejectedValue(createNativeError(code));

  await expect(photoLibrary.savePng('Corner A.png')).rejects.toMatchObject({ code });
});

it.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
  'resolves with denied for %s on iOS',
  async code => {
    const { photoLibrary, saveToCameraRoll } = loadPhotoLibrary(IPHONE);
    saveToCameraRoll.mockRejectedValue(createNativeError(code));

    expect(await photoLibrary.savePng('Corner A.png')).toBe('denied');
  },
);

it('requests only WRITE_EXTERNAL_STORAGE on Android API 28', async () => {
  const { photoLibrary, requestPermission } = loadPhotoLibrary(ANDROID_API_28);

  await photoLibrary.savePng('Corner A.png');

  expect(requestPermission.mock.calls).toEqual([['android.permission.WRITE_EXTERNAL_STORAGE']]);
});

it.each(['denied', 'never_ask_again'])(
  'resolves with denied without a write for permission status %s on Android API 28',
  async status => {
    const { photoLibrary, requestPermission, saveToCameraRoll } = loadPhotoLibrary(ANDROID_API_28);
    requestPermission.mockResolvedValue(status);

    expect(await photoLibrary.savePng('Corner A.png')).toBe('denied');
    expect(saveToCameraRoll).not.toHaveBeenCalled();
  },
);

it('requests no permission on Android API 33', async () => {
  const { photoLibrary, requestPermission } = loadPhotoLibrary(ANDROID_API_33);

  await photoLibrary.savePng('Corner A.png');

  expect(requestPermission).not.toHaveBeenCalled();
});
