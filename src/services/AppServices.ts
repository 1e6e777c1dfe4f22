import type { ComponentType } from 'react';
import type { Repository } from '../database/Repository';
import type { LocalDate } from '../domain/entities';
import type { NumberSeparators } from '../domain/format/numberFormat';
import type { LogError } from '../domain/LogError';
import type { AppearanceSetting } from '../domain/settings';

export interface DatabaseService {
  /** Never deletes or recreates an existing database. Can be called again after it fails. */
  openRepository(): Promise<Repository>;
  /** Closes the database and renames its files, so that the next open creates an empty one. */
  archiveDatabase(): Promise<void>;
  deleteArchivedDatabases(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface CachedExport {
  fileName: string;
  modifiedAt: Date;
}

export type FileSelection =
  | { status: 'cancelled' }
  | { status: 'tooLarge'; fileName: string }
  | { status: 'read'; fileName: string; text: string };

export interface FileService {
  writeExport(fileName: string, text: string): Promise<void>;
  /** Resolves when the user cancels too. On Android it may never settle. */
  shareExport(fileName: string): Promise<void>;
  /** Hands plain text to the share sheet. It settles as `shareExport` does. */
  shareText(text: string): Promise<void>;
  deleteExport(fileName: string): Promise<void>;
  listExports(): Promise<CachedExport[]>;
  /** Opens the system file picker and reads the chosen file. Rejects with a `URIError` if it is not UTF-8. */
  pickTextFile(maxSizeBytes: number): Promise<FileSelection>;
}

/** The picker is open for as long as it is mounted. An inline one can select many times, and never dismisses. */
export interface DatePickerProps {
  date: LocalDate;
  maximumDate: LocalDate;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onSelect(date: LocalDate): void;
  onDismiss(): void;
}

export interface DeviceLocale extends NumberSeparators {
  /** BCP 47. */
  languageTag: string;
  usesMetricSystem: boolean;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppServices {
  database: DatabaseService;
  settingsStorage: KeyValueStorage;
  files: FileService;
  DatePicker: ComponentType<DatePickerProps>;
  locale: DeviceLocale;
  /** Applies the setting to native dialogs, pickers and the keyboard. */
  applyAppearance(appearance: AppearanceSetting): void;
  getFontScale(): number;
  getCurrentTime(): Date;
  createId(): string;
  /** Receives every caught error. */
  logError: LogError;
}
