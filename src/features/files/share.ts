import { useMutation } from '@tanstack/react-query';

import { useFormatter } from '@/hooks/useFormatter';
import { i18n } from '@/i18n';
import { getAdapters } from '@/services/adapters';
import type { SharedFile } from '@/services/adapters/files';
import { getFileUrl } from '@/services/api/fileUrl';
import { showToast } from '@/store/toastStore';

import { isTransferCancelled, runTransfer } from './transfer';
import type { StoredFile } from './types';

const PROBLEMS = [
  { status: 401, code: 'unauthenticated', detail: 'download was refused' },
  { status: 404, code: 'file_not_found', detail: 'download was not found' },
];

type GeneratedFile = { name: string; contentType: string; content: string };

/** Returns the URI of the cached copy of `file`, which it downloads on first use. */
async function downloadFile(file: StoredFile): Promise<string> {
  const { storage } = getAdapters().files;
  const entry = { key: file.id, name: file.name };
  const cachedUri = await storage.findCachedFile(entry);
  if (cachedUri) return cachedUri;

  return runTransfer(file, async (request) => {
    const url = getFileUrl(file.id, 'original');
    const { status, uri } = await storage.downloadFile(entry, { ...request, url });
    // The native download discards the problem body.
    return { status, data: uri, error: PROBLEMS.find((problem) => problem.status === status) };
  });
}

async function createSharedFile(file: StoredFile): Promise<SharedFile> {
  return { uri: await downloadFile(file), name: file.name, contentType: file.contentType };
}

export async function shareFile(file: StoredFile): Promise<void> {
  await getAdapters().files.sharing.shareFile(await createSharedFile(file), i18n.t('common.share'));
}

async function openFile(file: StoredFile): Promise<void> {
  await getAdapters().files.sharing.openFile(
    await createSharedFile(file),
    i18n.t('files.openWith'),
  );
}

/** `mutationFn` as a mutation that shows a failure as a toast. */
function useFileMutation(mutationFn: (file: StoredFile) => Promise<void>) {
  const { formatError } = useFormatter();
  return useMutation({
    mutationFn,
    onError(error) {
      if (!isTransferCancelled(error)) showToast(formatError(error));
    },
  });
}

export function useShareFile() {
  return useFileMutation(shareFile);
}

export function useOpenFile() {
  return useFileMutation(openFile);
}

/** Shares text as a file, such as a statement. */
export async function shareGeneratedFile({ content, ...file }: GeneratedFile): Promise<void> {
  const { storage, sharing } = getAdapters().files;
  const uri = await storage.writeCachedFile({ key: 'generated', name: file.name }, content);
  await sharing.shareFile({ ...file, uri }, i18n.t('common.share'));
}
