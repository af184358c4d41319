/** Characters that a file system, a file URI or a receiving app does not accept in a file name. */
const RESERVED_PATTERN = /[\p{Cc}/\\:*?"<>|%#]/gu;
const FALLBACK_BASE_NAME = 'Chalkwhistle';

/** Returns a safe, visible file name that stays as close to title as possible. */
export function createFileName(title: string, extension: string): string {
  const baseName = title
    .replace(RESERVED_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .]+|[ .]+$/g, '');
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}
