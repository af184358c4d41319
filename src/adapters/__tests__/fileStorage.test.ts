import type { FileStorage } from '../../services/types';
import { createNativeError, DEVICES, simulateDevice, type Device } from './support/devices';
import { createFileSystem } from './support/fileSystem';

function loadFileStorage(device: Device) {
  const fileSystem = createFileSystem(device);
  simulateDevice(device, { ReactNativeFs: fileSystem.nativeModule });
  const fileStorage: FileStorage = require('../fileStorage').fileStorage;
  return { fileStorage, ...fileSystem };
}

describe.each(DEVICES)('fileStorage on $name', device => {
  it('writes and appends UTF-8 text in the cache directory', async () => {
    const { fileStorage, files, cacheDirectory } = loadFileStorage(device);

    await fileStorage.writeText('backup.json', 'Zoë ');
    await fileStorage.appendText('backup.json', '⚽🦁');

    expect(files.get(`${cacheDirectory}/backup.json`)?.toString()).toBe('Zoë ⚽🦁');
  });

  it('percent-encodes the file name in a resolved URI', async () => {
    const { fileStorage, cacheDirectory } = loadFileStorage(device);
    await fileStorage.writeText('Córner #2 100%.png', '');

    expect(await fileStorage.resolveUri('Córner #2 100%.png')).toBe(
      `file://${cacheDirectory}/C%C3%B3rner%20%232%20100%25.png`,
    );
  });

  it('resolves the URI of a missing file with null', async () => {
    const { fileStorage } = loadFileStorage(device);

    expect(await fileStorage.resolveUri('purged.png')).toBeNull();
  });

  it('removes a file', async () => {
    const { fileStorage, files } = loadFileStorage(device);
    await fileStorage.writeText('thumbnail.png', '');

    await fileStorage.remove('thumbnail.png');

    expect(files.size).toBe(0);
  });

  it('resolves the removal of a missing file', async () => {
    const { fileStorage } = loadFileStorage(device);

    await expect(fileStorage.remove('purged.png')).resolves.toBeUndefined();
  });

  it('rejects a removal that leaves the file in place', async () => {
    const { fileStorage, nativeModule } = loadFileStorage(device);
    await fileStorage.writeText('thumbnail.png', '');
    nativeModule.unlink.mockRejectedValue(createNativeError('RNFS', 'Permission denied'));

    await expect(fileStorage.remove('thumbnail.png')).rejects.toThrow('Permission denied');
  });

  it('rejects a write to a full disk', async () => {
    const { fileStorage, nativeModule } = loadFileStorage(device);
    nativeModule.writeFile.mockRejectedValue(createNativeError('RNFS', 'write failed: ENOSPC'));

    await expect(fileStorage.writeText('backup.json', '{}')).rejects.toThrow('ENOSPC');
  });
});
