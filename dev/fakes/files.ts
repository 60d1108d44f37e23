import type { FileAdapters } from '@/services/adapters/files';

const rejectTransfer = () => Promise.reject(new Error('the fake file storage has no network'));

/** A device with no files to pick and no network. A Jest test replaces the methods that it needs. */
export function createFakeFiles(): FileAdapters {
  const importedUris = new Set<string>();
  return {
    picker: { pickFile: async () => ({ status: 'cancelled' }) },
    storage: {
      async importFile(temporaryUri) {
        importedUris.add(temporaryUri);
        return temporaryUri;
      },
      hasImportedFile: async (uri) => importedUris.has(uri),
      deleteImportedFile: async (uri) => void importedUris.delete(uri),
      uploadFile: rejectTransfer,
      findCachedFile: async () => undefined,
      downloadFile: rejectTransfer,
      writeCachedFile: async (_entry, content) => `data:,${encodeURIComponent(content)}`,
      eraseFiles: async () => importedUris.clear(),
    },
    sharing: { openFile: async () => undefined, shareFile: async () => undefined },
  };
}
