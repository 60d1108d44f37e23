import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';

import type { CacheEntry, FileStorage } from '@/services/adapters/files';

// expo-file-system reports a download's HTTP status only in the error message.
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

const getImportDirectory = () => new Directory(Paths.document, 'uploads');
const getCacheDirectory = () => new Directory(Paths.cache, 'files');
const getImagePickerDirectory = () => new Directory(Paths.cache, 'ImagePicker');

/** Resolves `uri` by its base name, because an iOS update moves the app's directories. */
function resolveImportedFile(uri: string): File {
  return new File(getImportDirectory(), Paths.basename(uri));
}

function createEntryDirectory({ key }: CacheEntry): Directory {
  const directory = new Directory(getCacheDirectory(), key);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const fileStorage: FileStorage = {
  async importFile(temporaryUri) {
    getImportDirectory().create({ intermediates: true, idempotent: true });
    const importedFile = new File(getImportDirectory(), randomUUID());
    await new File(temporaryUri).copy(importedFile);
    return importedFile.uri;
  },

  hasImportedFile: async (uri) => resolveImportedFile(uri).exists,

  deleteImportedFile: async (uri) => deleteIfExists(resolveImportedFile(uri)),

  uploadFile: ({ uri, name, contentType }, { url, headers, signal, onProgress }) =>
    resolveImportedFile(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: contentType,
      parameters: { name },
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),

  async findCachedFile({ key, name }) {
    const file = new File(getCacheDirectory(), key, name);
    return file.exists ? file.uri : undefined;
  },

  async downloadFile(entry, { url, headers, signal, onProgress }) {
    const directory = createEntryDirectory(entry);
    // Android writes straight to the destination, where a partial file would pass as cached.
    const partialFile = new File(directory, `${randomUUID()}.partial`);
    try {
      await File.downloadFileAsync(url, partialFile, {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    } catch (error) {
      deleteIfExists(partialFile);
      const status = DOWNLOAD_STATUS_PATTERN.exec(String(error))?.[1];
      if (!status) throw error;
      return { status: Number(status) };
    }
    const cachedFile = new File(directory, entry.name);
    await partialFile.move(cachedFile, { overwrite: true });
    return { status: 200, uri: cachedFile.uri };
  },

  async writeCachedFile(entry, content) {
    const file = new File(createEntryDirectory(entry), entry.name);
    file.create({ overwrite: true });
    file.write(content);
    return file.uri;
  },

  async eraseFiles() {
    [getImportDirectory(), getCacheDirectory(), getImagePickerDirectory()].forEach(deleteIfExists);
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
