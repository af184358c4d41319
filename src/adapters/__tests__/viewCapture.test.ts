import type { View } from 'react-native';
import type { ViewCapture } from '../../services/types';
import {
  ANDROID_DEVICES,
  createNativeError,
  DEVICES,
  IPHONE,
  simulateDevice,
  type Device,
} from './support/devices';
import { createFileSystem } from './support/fileSystem';

/** captureRef accepts a native view tag in place of a View. */
const VIEW = 42 as unknown as View;
const OPTIONS = { fileName: 'Corner A.png', widthPx: 1080, heightPx: 1620 };
const TEMPORARY_PATH = '/tmp/ReactNative/snapshot.png';

function loadViewCapture(device: Device) {
  const fileSystem = createFileSystem(device);
  // iOS resolves with a path and Android with a file URI.
  const temporaryUri = device.os === 'ios' ? TEMPORARY_PATH : `file://${TEMPORARY_PATH}`;
  const viewShot = {
    captureRef: jest.fn(async () => {
      fileSystem.files.set(TEMPORARY_PATH, Buffer.from('new image'));
      return temporaryUri;
    }),
    releaseCapture: jest.fn(),
  };
  simulateDevice(device, { ReactNativeFs: fileSystem.nativeModule, RNViewShot: viewShot });
  jest.spyOn(require('react-native').PixelRatio, 'get').mockReturnValue(3);
  const viewCapture: ViewCapture = require('../viewCapture').viewCapture;
  const outputPath = `${fileSystem.cacheDirectory}/Corner A.png`;
  return { viewCapture, viewShot, fileSystem, temporaryUri, outputPath };
}

it('passes the size in points on iOS', async () => {
  const { viewCapture, viewShot } = loadViewCapture(IPHONE);

  await viewCapture.capturePng(VIEW, OPTIONS);

  expect(viewShot.captureRef).toHaveBeenCalledWith(
    42,
    expect.objectContaining({ format: 'png', width: 360, height: 540 }),
  );
});

it.each(ANDROID_DEVICES)('passes the size in pixels on $name', async device => {
  const { viewCapture, viewShot } = loadViewCapture(device);

  await viewCapture.capturePng(VIEW, OPTIONS);

  expect(viewShot.captureRef).toHaveBeenCalledWith(
    42,
    expect.objectContaining({ format: 'png', width: 1080, height: 1620 }),
  );
});

describe.each(DEVICES)('viewCapture on $name', device => {
  it('moves the temporary file to the cache directory', async () => {
    const { viewCapture, fileSystem, outputPath } = loadViewCapture(device);

    await viewCapture.capturePng(VIEW, OPTIONS);

    expect([...fileSystem.files.keys()]).toEqual([outputPath]);
  });

  it('replaces an existing file', async () => {
    const { viewCapture, fileSystem, outputPath } = loadViewCapture(device);
    fileSystem.files.set(outputPath, Buffer.from('old image'));

    await viewCapture.capturePng(VIEW, OPTIONS);

    expect(fileSystem.files.get(outputPath)?.toString()).toBe('new image');
  });

  it('keeps an existing file if the capture fails', async () => {
    const { viewCapture, viewShot, fileSystem, outputPath } = loadViewCapture(device);
    fileSystem.files.set(outputPath, Buffer.from('old image'));
    viewShot.captureRef.mockRejectedValue(createNativeError('EUNSPECIFIED', 'No view found'));

    await expect(viewCapture.capturePng(VIEW, OPTIONS)).rejects.toThrow('No view found');

    expect(fileSystem.files.get(outputPath)?.toString()).toBe('old image');
  });

  it('releases the temporary file if the move fails', async () => {
    const { viewCapture, viewShot, fileSystem, temporaryUri } = loadViewCapture(device);
    fileSystem.nativeModule.moveFile.mockRejectedValue(createNativeError('RNFS', 'ENOSPC'));

    await expect(viewCapture.capturePng(VIEW, OPTIONS)).rejects.toThrow('ENOSPC');

    expect(viewShot.releaseCapture).toHaveBeenCalledWith(temporaryUri);
  });
});
