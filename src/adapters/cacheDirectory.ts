import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';

/** Returns the unencoded path, which the file library expects. */
export function getCachePath(fileName: string): string {
  return `${CachesDirectoryPath}/${fileName}`;
}

/** Returns the percent-encoded file URI, which Image and the other libraries expect. */
export function getCacheUri(fileName: string): string {
  return `file://${encodeURI(CachesDirectoryPath)}/${encodeURIComponent(fileName)}`;
}
