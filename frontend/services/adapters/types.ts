import type { ComponentType } from 'react';

import type { BluetoothAdapter } from './bluetoothTypes';

import type { LocalDate } from '@/lib/models';

export type Unsubscribe = () => void;

/** `undetermined` can show the system prompt. `denied` needs the system settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

export type SqlValue = string | number | null;
export type SqlParameters = SqlValue[] | Record<string, SqlValue>;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlParameters): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, parameters: SqlParameters): Promise<Row[]>;
  getFirstAsync<Row>(source: string, parameters: SqlParameters): Promise<Row | null>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Each `path` is relative to the app's document directory, which moves when iOS updates the app. */
export interface FileStorage {
  /** Moves a camera or picker result to `path`, and creates the parent directories. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Creates or replaces the file, and creates the parent directories. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  hasFile(path: string): Promise<boolean>;
  /** Returns a URI that an image component can display. */
  getDisplayUri(path: string): string;
  /** Returns the file as a `FormData` part. */
  getUploadBody(path: string): Promise<Blob>;
  /** Succeeds when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Succeeds when the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
}

export interface PhotoLibrary {
  permission: Permission;
  /** Copies a file from `FileStorage` to the phone's photo library. */
  addPhoto(path: string): Promise<void>;
}

export interface Sharing {
  /** Opens the share sheet for a file in `FileStorage`. */
  shareFile(path: string, mimeType: string): Promise<void>;
  /** Opens the share sheet for `text`, as a temporary UTF-8 file. */
  shareText(text: string, fileName: string, mimeType: string): Promise<void>;
}

export interface PickedDocument {
  sizeBytes: number;
  /** On iOS, rejects if the file is not text. */
  readText(): Promise<string>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current status and each change. An unknown status is online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** A date picker that is open while it is mounted. */
export interface DatePickerProps {
  title: string;
  initialDate: LocalDate;
  maximumDate: LocalDate;
  onConfirm: (date: LocalDate) => void;
  onDismiss: () => void;
}

/** The platform capabilities that an entry point hands to the app. */
export interface Adapters {
  apiUrl: string;
  /** The URI to which social sign-in returns. The server must allow-list it. */
  authRedirectUri: string;
  fetch(request: Request): Promise<Response>;
  openWebSocket(url: string): WebSocket;
  openDatabase(): Promise<SqlConnection>;
  bluetooth: BluetoothAdapter;
  secureStorage: SecureStorage;
  files: FileStorage;
  photoLibrary: PhotoLibrary;
  sharing: Sharing;
  network: NetworkStatus;
  cameraPermission: Permission;
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  triggerHaptic(): void;
  openSystemSettings(): Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
}
