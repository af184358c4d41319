import type { ShareRequest, ShareSheet } from '../../services/types';
import {
  ANDROID_DEVICES,
  createNativeError,
  DEVICES,
  simulateDevice,
  type Device,
} from './support/devices';
import { createFileSystem } from './support/fileSystem';

const REQUEST: ShareRequest = {
  fileNames: ['Corner A.png'],
  mimeType: 'image/png',
  title: 'Corner A',
};

function loadShareSheet(device: Device) {
  const fileSystem = createFileSystem(device);
  const openSheet = jest.fn().mockResolvedValue({ success: true, message: '' });
  simulateDevice(device, {
    ReactNativeFs: fileSystem.nativeModule,
    RNShare: { getConstants: () => ({}), isBase64File: async () => false, open: openSheet },
  });
  const shareSheet: ShareSheet = require('../shareSheet').shareSheet;
  return { shareSheet, openSheet, cacheDirectory: fileSystem.cacheDirectory };
}

it.each(ANDROID_DEVICES)('passes a single file as url on $name', async device => {
  const { shareSheet, openSheet, cacheDirectory } = loadShareSheet(device);

  await shareSheet.shareFiles(REQUEST);

  expect(openSheet).toHaveBeenCalledWith({
    url: `file://${cacheDirectory}/Corner%20A.png`,
    type: 'image/png',
    title: 'Corner A',
    subject: 'Corner A',
    failOnCancel: false,
  });
});

describe.each(DEVICES)('shareSheet on $name', device => {
  it('passes several files as urls, in order', async () => {
    const { shareSheet, openSheet, cacheDirectory } = loadShareSheet(device);

    await shareSheet.shareFiles({ ...REQUEST, fileNames: ['1.png', '2.png'] });

    expect(openSheet.mock.calls[0][0].urls).toEqual([
      `file://${cacheDirectory}/1.png`,
      `file://${cacheDirectory}/2.png`,
    ]);
  });

  it('resolves with shared after a completed share', async () => {
    const { shareSheet } = loadShareSheet(device);

    expect(await shareSheet.shareFiles(REQUEST)).toBe('shared');
  });

  it('resolves with cancelled if the sheet is dismissed', async () => {
    const { shareSheet, openSheet } = loadShareSheet(device);
    openSheet.mockResolvedValue({ success: false, message: device.os === 'ios' ? '' : 'CANCELED' });

    expect(await shareSheet.shareFiles(REQUEST)).toBe('cancelled');
  });

  it('rejects if the native module fails', async () => {
    const { shareSheet, openSheet } = loadShareSheet(device);
    const code = device.os === 'ios' ? 'error' : 'EUNSPECIFIED';
    openSheet.mockRejectedValue(createNativeError(code));

    await expect(shareSheet.shareFiles(REQUEST)).rejects.toMatchObject({ code });
  });
});
