import { useMutation } from '@tanstack/react-query';

import { useFormatter } from '@/hooks/useFormatter';
import { i18n } from '@/i18n';
import { getAdapters } from '@/services/adapters';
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

export async function shareFile(
  file: StoredFile,
  dialogTitle: string = i18n.t('common.share'),
): Promise<void> {
  const sharedFile = {
    uri: await downloadFile(file),
    name: file.name,
    contentType: file.contentType,
  };
  await getAdapters().files.sharing.shareFile(sharedFile, dialogTitle);
}

/** `shareFile` as a mutation that shows a failure as a toast. */
export function useShareFile(dialogTitle?: string) {
  const { formatError } = useFormatter();
  return useMutation({
    mutationFn: (file: StoredFile) => shareFile(file, dialogTitle),
    onError(error) {
      if (!isTransferCancelled(error)) showToast(formatError(error));
    },
  });
}

/** Shares text as a file, such as a statement. */
export async function shareGeneratedFile({ content, ...file }: GeneratedFile): Promise<void> {
  const { storage, sharing } = getAdapters().files;
  const uri = await storage.writeCachedFile({ key: 'generated', name: file.name }, content);
  await sharing.shareFile({ ...file, uri }, i18n.t('common.share'));
}
