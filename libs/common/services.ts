import type { LocalDate, Timestamp } from './dateTypes';

export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Writes every entry or none. */
  multiSet(entries: Record<string, string>): Promise<void>;
  /** Removes every key or none. */
  multiRemove(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface ExportFile {
  /** ASCII only. */
  fileName: string;
  mimeType: 'text/plain' | 'application/json';
  /** Written as UTF-8, so it must hold no lone surrogate. */
  contents: string;
}

export interface Exporter {
  /** Resolves when the share sheet closes, whether shared or cancelled. Rejects only on a failure. */
  shareFile(file: ExportFile): Promise<void>;
  /** Deletes the files that earlier exports left in the cache. */
  deleteCachedFiles(): Promise<void>;
}

export type PickFileResult =
  | { status: 'picked'; contents: string }
  | { status: 'cancelled' }
  | { status: 'tooLarge' };

export interface BackupFileReader {
  /**
   * Opens the system file picker and reads the chosen file as UTF-8. A file over `maxByteCount` is not read.
   * Rejects when the file cannot be read.
   */
  pickFile(maxByteCount: number): Promise<PickFileResult>;
}

export interface Clock {
  getTimestamp(): Timestamp;
  /** Returns the date in the device's current time zone. */
  getLocalDate(): LocalDate;
}

export interface Haptics {
  triggerLightImpact(): void;
}

/** Everything that `App` needs from the platform. */
export interface Services {
  storage: Storage;
  exporter: Exporter;
  backupFileReader: BackupFileReader;
  clock: Clock;
  haptics: Haptics;
  generateId(): string;
  /** Returns the ISO 3166-1 alpha-2 code of the device's region setting. */
  getCountryCode(): string;
}
