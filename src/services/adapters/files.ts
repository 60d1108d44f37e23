import type { Schemas } from '@/services/api';

/** A file on this device. It is plain JSON, so a persisted store can hold it. */
export type LocalFile = {
  uri: string;
  name: string;
  contentType: string;
  sizeBytes: number;
  image?: Schemas['ImageSize'];
};

export type FileSource = 'library' | 'camera' | 'document';

export type FilePickerResult =
  { status: 'picked'; file: LocalFile } | { status: 'cancelled' } | { status: 'denied' };

export interface FilePicker {
  /** The file's URI is temporary: pass it to `FileStorage.importFile` to keep the file. */
  pickFile(source: FileSource, options: { isSquareCrop: boolean }): Promise<FilePickerResult>;
}

export type TransferRequest = {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
};

/** Locates a download in the cache. `name` is the file name that other apps see. */
export type CacheEntry = { key: string; name: string };

export interface FileStorage {
  /** Copies a picked file to storage that survives a restart, and returns its URI there. */
  importFile(temporaryUri: string): Promise<string>;
  hasImportedFile(uri: string): Promise<boolean>;
  deleteImportedFile(uri: string): Promise<void>;
  /** Posts an imported file as a multipart form. Resolves for any HTTP status. */
  uploadFile(file: LocalFile, request: TransferRequest): Promise<{ status: number; body: string }>;
  findCachedFile(entry: CacheEntry): Promise<string | undefined>;
  /** Resolves for any HTTP status, with `uri` only on success. */
  downloadFile(
    entry: CacheEntry,
    request: TransferRequest,
  ): Promise<{ status: number; uri?: string }>;
  writeCachedFile(entry: CacheEntry, content: string): Promise<string>;
  /** Deletes every imported file, cached file and cached image. */
  eraseFiles(): Promise<void>;
}

export type SharedFile = Pick<LocalFile, 'uri' | 'name' | 'contentType'>;

export interface FileSharing {
  /** Shows a cached file in another app. Without a viewer, it acts as `shareFile`. */
  openFile(file: SharedFile, dialogTitle: string): Promise<void>;
  /** Offers a cached file to the apps that can save or send it. */
  shareFile(file: SharedFile, dialogTitle: string): Promise<void>;
}

export type FileAdapters = { picker: FilePicker; storage: FileStorage; sharing: FileSharing };
