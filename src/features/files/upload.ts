import { getAdapters } from '@/services/adapters';
import type { FilePickerResult, FileSource } from '@/services/adapters/files';
import { ApiError, getServerUrl } from '@/services/api';

import { validateFileSize } from './fileSize';
import { cancelTransfer, runTransfer } from './transfer';
import type { LocalFile, StoredFile } from './types';

export type FilePurpose = 'attachment' | 'avatar';

/** Opens a system picker. A picked file is kept on the device until `discardLocalFile`. */
export async function pickFile(
  source: FileSource,
  purpose: FilePurpose,
): Promise<FilePickerResult> {
  const { picker, storage } = getAdapters().files;
  const result = await picker.pickFile(source, { isSquareCrop: purpose === 'avatar' });
  if (result.status !== 'picked') return result;

  validateFileSize(result.file.sizeBytes);
  return { ...result, file: { ...result.file, uri: await storage.importFile(result.file.uri) } };
}

export async function uploadFile(file: LocalFile): Promise<StoredFile> {
  const { storage } = getAdapters().files;
  if (!(await storage.hasImportedFile(file.uri))) {
    throw new ApiError('file_not_found', { detail: `uri=${file.uri} is missing`, status: 404 });
  }
  return runTransfer(file, async (request) => {
    const url = `${getServerUrl()}/files`;
    const { status, body } = await storage.uploadFile(file, { ...request, url });
    return status < 300
      ? { status, data: JSON.parse(body) as StoredFile }
      : { status, error: parseErrorBody(body) };
  });
}

/** A proxy's error page is not JSON. */
function parseErrorBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}

/** Cancels any upload of `file` and deletes the app's copy of it. */
export async function discardLocalFile(file: LocalFile): Promise<void> {
  cancelTransfer(file);
  await getAdapters().files.storage.deleteImportedFile(file.uri);
}
