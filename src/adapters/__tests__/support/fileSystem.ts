import { createNativeError, type Device } from './devices';

const CACHE_DIRECTORIES = {
  ios: '/var/mobile/Containers/Data/Application/5E1C/Library/Caches',
  android: '/data/user/0/com.chalkwhistle.app/cache',
};

/** An in-memory ReactNativeFs module with the results of ReactNativeFs.mm and its Kotlin version. */
export function createFileSystem(device: Device) {
  const cacheDirectory = CACHE_DIRECTORIES[device.os];
  const files = new Map<string, Buffer>();

  function getFile(path: string) {
    const file = files.get(path);
    if (!file) {
      throw createNativeError(device.os === 'ios' ? 'ENOENT' : 'RNFS', 'File does not exist');
    }
    return file;
  }

  const nativeModule = {
    getConstants: () => ({ CachesDirectoryPath: cacheDirectory }),
    exists: async (path: string) => files.has(path),
    stat: async (path: string) => ({ size: getFile(path).length }),
    read: jest.fn(async (path: string, length: number, position: number) => {
      const file = getFile(path);
      if (device.os === 'android' && position >= file.length) {
        throw createNativeError('RNFS', 'length=-1');
      }
      return file.subarray(position, position + length).toString('base64');
    }),
    writeFile: jest.fn(async (path: string, base64: string) => {
      files.set(path, Buffer.from(base64, 'base64'));
    }),
    appendFile: async (path: string, base64: string) => {
      files.set(path, Buffer.concat([getFile(path), Buffer.from(base64, 'base64')]));
    },
    moveFile: jest.fn(async (sourcePath: string, destinationPath: string) => {
      if (device.os === 'ios' && files.has(destinationPath)) {
        throw createNativeError('NSCocoaErrorDomain:516', 'An item with the same name exists');
      }
      files.set(destinationPath, getFile(sourcePath));
      files.delete(sourcePath);
    }),
    unlink: jest.fn(async (path: string) => {
      getFile(path);
      files.delete(path);
    }),
  };

  return { cacheDirectory, files, nativeModule };
}
