import type { ComponentType } from 'react';
import type { View } from 'react-native';

/** Persistent string storage. Separate calls have no ordering guarantee. */
export interface Store {
  listKeys(): Promise<string[]>;
  /** Resolves with one entry per key; the value of a missing key is null. */
  get(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes up to 900 entries in one transaction. */
  set(entries: Record<string, string>): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export interface Clock {
  /** Returns the device time in epoch milliseconds. */
  getNowMs(): number;
}

interface IdGenerator {
  createId(): string;
}

/** Files in the app's cache directory, addressed by a name without "/" or ":". The system may purge them. */
export interface FileStorage {
  /** Resolves with a URI that Image can load, or with null if the file does not exist. */
  resolveUri(fileName: string): Promise<string | null>;
  /** Creates or replaces a UTF-8 file. */
  writeText(fileName: string, text: string): Promise<void>;
  /** Appends UTF-8 text to an existing file. */
  appendText(fileName: string, text: string): Promise<void>;
  /** Resolves without effect if the file does not exist. */
  remove(fileName: string): Promise<void>;
}

export interface CaptureOptions {
  fileName: string;
  widthPx: number;
  heightPx: number;
}

export interface ViewCapture {
  /** Writes a PNG of view to FileStorage under options.fileName, replacing an existing file. */
  capturePng(view: View, options: CaptureOptions): Promise<void>;
}

export interface PhotoLibrary {
  /** Requests permission if needed and adds a FileStorage PNG. Rejects if the write fails. */
  savePng(fileName: string): Promise<'saved' | 'denied'>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface ShareRequest {
  /** FileStorage file names. The recipient sees these names. */
  fileNames: string[];
  mimeType: 'image/png' | 'application/json';
  title: string;
}

export interface ShareSheet {
  shareFiles(request: ShareRequest): Promise<'shared' | 'cancelled'>;
}

export interface PickedDocument {
  name: string;
  /** Null if the document provider does not report a size. */
  sizeBytes: number | null;
  /** Decodes the document as UTF-8. */
  readText(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves with null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Copies a FileStorage JSON file to a location that the user selects. */
  saveDocument(fileName: string): Promise<'saved' | 'cancelled'>;
}

export interface DatePickerProps {
  title: string;
  value: Date;
  /** Receives a Date whose local year, month and day are the selection. Ignore its time. */
  onSelect(date: Date): void;
  onDismiss(): void;
}

/** The platform's date picker. It is open while mounted; unmount it in both callbacks. */
export type DatePicker = ComponentType<DatePickerProps>;

export interface Haptics {
  playLightImpact(): void;
}

/** The screen wake lock. It has no reference count, so one hook must drive it. */
export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

/** Everything that App needs from the device. */
export interface Services {
  store: Store;
  clock: Clock;
  idGenerator: IdGenerator;
  fileStorage: FileStorage;
  viewCapture: ViewCapture;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  documentPicker: DocumentPicker;
  DatePicker: DatePicker;
  haptics: Haptics;
  keepAwake: KeepAwake;
}
