import { DEVICES, simulateDevice, type Device } from './support/devices';
import { createFileSystem } from './support/fileSystem';

const CHUNK_SIZE_BYTES = 524_288;

async function readText(device: Device, text: string) {
  const { files, nativeModule } = createFileSystem(device);
  files.set('/backup.json', Buffer.from(text));
  simulateDevice(device, { ReactNativeFs: nativeModule });
  const result: string = await require('../readUtf8File').readUtf8File('/backup.json');
  return { result, readLengths: nativeModule.read.mock.calls.map(([, length]) => length) };
}

describe.each(DEVICES)('readUtf8File on $name', device => {
  it('reads an empty file', async () => {
    const { result } = await readText(device, '');

    expect(result).toBe('');
  });

  it('reads a file of exactly one chunk', async () => {
    const { result } = await readText(device, 'a'.repeat(CHUNK_SIZE_BYTES));

    expect(result.length).toBe(524_288);
  });

  it.each([1, 2, 3])(
    'decodes a code point that a chunk boundary splits after byte %i',
    async byteCount => {
      const prefixLength = CHUNK_SIZE_BYTES - byteCount;

      const { result } = await readText(device, `${'a'.repeat(prefixLength)}🦁é`);

      expect(result.slice(prefixLength - 1)).toBe('a🦁é');
    },
  );

  it('reads at most one chunk per native call', async () => {
    const { readLengths } = await readText(device, 'a'.repeat(CHUNK_SIZE_BYTES * 3));

    expect(Math.max(...readLengths)).toBe(524_288);
  });
});
