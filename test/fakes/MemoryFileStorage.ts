import type { FileStorage } from '../../src/services/types';

export class MemoryFileStorage implements FileStorage {
  readonly files = new Map<string, string>();

  async resolveUri(fileName: string) {
    return this.files.has(fileName) ? `file:///cache/${fileName}` : null;
  }

  async writeText(fileName: string, text: string) {
    this.files.set(fileName, text);
  }

  async appendText(fileName: string, text: string) {
    this.files.set(fileName, (this.files.get(fileName) ?? '') + text);
  }

  async remove(fileName: string) {
    this.files.delete(fileName);
  }
}
