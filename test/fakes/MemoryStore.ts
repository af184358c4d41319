import type { Store } from '../../src/services/types';

export class MemoryStore implements Store {
  readonly entries: Map<string, string>;
  /** The argument of each set call that succeeded. */
  readonly writtenBatches: Record<string, string>[] = [];
  isReadFailing = false;
  isWriteFailing = false;

  constructor(initialEntries: Record<string, string> = {}) {
    this.entries = new Map(Object.entries(initialEntries));
  }

  async listKeys() {
    this.assertAvailable('listKeys', this.isReadFailing);
    return Array.from(this.entries.keys());
  }

  async get(keys: string[]) {
    this.assertAvailable('get', this.isReadFailing);
    return Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null]));
  }

  async set(entries: Record<string, string>) {
    this.assertAvailable('set', this.isWriteFailing);
    Object.entries(entries).forEach(([key, text]) => this.entries.set(key, text));
    this.writtenBatches.push(entries);
  }

  async remove(keys: string[]) {
    this.assertAvailable('remove', this.isWriteFailing);
    keys.forEach(key => this.entries.delete(key));
  }

  /** Returns the parsed value of key, or undefined if it is not stored. */
  readRecord(key: string) {
    const text = this.entries.get(key);
    return text === undefined ? undefined : JSON.parse(text);
  }

  /** Returns the parsed values of the keys that start with keyPrefix. */
  readRecords(keyPrefix: 'tactic:' | 'match:') {
    return Array.from(this.entries.keys())
      .filter(key => key.startsWith(keyPrefix))
      .map(key => this.readRecord(key));
  }

  /** Returns a store with the same entries, which writes to this store do not reach. */
  clone() {
    return new MemoryStore(Object.fromEntries(this.entries));
  }

  private assertAvailable(methodName: string, isFailing: boolean) {
    if (isFailing) {
      throw new Error(`Store.${methodName} failed`);
    }
  }
}
