import { read, stat } from '@dr.pogodin/react-native-fs';

const CHUNK_SIZE_BYTES = 512 * 1024;
const MAX_CONTINUATION_BYTE_COUNT = 3;
const LEADING_CONTINUATION_BYTES = /^[\x80-\xbf]*/;

/** Returns the first byte offset at or after offset that is not inside a UTF-8 sequence. */
async function findCodePointBoundary(path: string, offset: number): Promise<number> {
  // The library's 'ascii' encoding is Latin-1: one character per byte.
  const bytes = await read(path, MAX_CONTINUATION_BYTE_COUNT, offset, 'ascii');
  return offset + (LEADING_CONTINUATION_BYTES.exec(bytes)?.[0].length ?? 0);
}

/**
 * Reads the file at path in chunks. The library's readFile holds several base64 copies of the
 * whole file, so a large file exceeds Android's Java heap and terminates the process.
 */
export async function readUtf8File(path: string): Promise<string> {
  const { size: sizeBytes } = await stat(path);
  const chunks: string[] = [];
  let startOffset = 0;
  while (startOffset < sizeBytes) {
    const minEndOffset = startOffset + CHUNK_SIZE_BYTES;
    const endOffset =
      minEndOffset < sizeBytes ? await findCodePointBoundary(path, minEndOffset) : sizeBytes;
    chunks.push(await read(path, endOffset - startOffset, startOffset, 'utf8'));
    startOffset = endOffset;
  }
  return chunks.join('');
}
