import { focusManager } from '@tanstack/react-query';

import { getAdapters } from '@/services/adapters';
import type { TransferRequest } from '@/services/adapters/files';
import { ApiError } from '@/services/api';
import { type ResponseSummary, unwrapResponse } from '@/services/api/client';
import { getAccessToken, useSessionStore } from '@/store/sessionStore';
import { createUserStore } from '@/store/userStores';

import { isStoredFile, type LocalFile, type StoredFile } from './types';

const INACTIVITY_TIMEOUT_MS = 30_000;

type Transfer = { progress: number; cancel: () => void };
type SendTransfer<Data> = (request: Omit<TransferRequest, 'url'>) => Promise<ResponseSummary<Data>>;

class TransferCancelledError extends Error {}

const useTransferStore = createUserStore<Record<string, Transfer | undefined>>({});

function getTransferKey(file: StoredFile | LocalFile): string {
  return isStoredFile(file) ? file.id : file.uri;
}

/** Returns the progress from 0 to 1 while `file` is uploading or downloading. */
export function useTransferProgress(file: StoredFile | LocalFile): number | undefined {
  return useTransferStore((transfers) => transfers[getTransferKey(file)]?.progress);
}

export function cancelTransfer(file: StoredFile | LocalFile): void {
  useTransferStore.getState()[getTransferKey(file)]?.cancel();
}

export function isTransferCancelled(error: unknown): boolean {
  return error instanceof TransferCancelledError;
}

/**
 * Runs one upload or download of `file`. It fails like `callApi`, but times out on inactivity only.
 * `cancelTransfer` and signing out cancel it.
 */
export async function runTransfer<Data>(
  file: StoredFile | LocalFile,
  sendTransfer: SendTransfer<Data>,
): Promise<Data> {
  const key = getTransferKey(file);
  const accessToken = getAccessToken();
  const controller = new AbortController();
  let inactivityTimer: ReturnType<typeof setTimeout> | undefined;
  let isCancelled = false;

  function abortAsCancelled() {
    isCancelled = true;
    controller.abort();
  }

  /** iOS continues an upload while the app is suspended, but delivers no progress until it resumes. */
  function resetInactivityTimer() {
    clearTimeout(inactivityTimer);
    if (!focusManager.isFocused()) return;
    inactivityTimer = setTimeout(() => controller.abort(), INACTIVITY_TIMEOUT_MS);
  }

  function recordProgress(transferredBytes: number) {
    resetInactivityTimer();
    const progress = Math.min(transferredBytes / file.sizeBytes, 1);
    useTransferStore.setState({ [key]: { progress, cancel: abortAsCancelled } });
  }

  function throwTransportError(error: unknown): never {
    if (isCancelled) throw new TransferCancelledError(`transfer key=${key} was cancelled`);
    getAdapters().connectivity.refreshReachability();
    const code = controller.signal.aborted ? 'request_timeout' : 'network_unreachable';
    throw new ApiError(code, { detail: String(error) });
  }

  const unsubscribeFromFocus = focusManager.subscribe(resetInactivityTimer);
  const unsubscribeFromSession = useSessionStore.subscribe(({ credentials }) => {
    if (credentials?.token !== accessToken) abortAsCancelled();
  });
  recordProgress(0);
  try {
    const response = await sendTransfer({
      headers: { Authorization: `Bearer ${accessToken}` },
      signal: controller.signal,
      onProgress: recordProgress,
    }).catch(throwTransportError);
    return unwrapResponse(response, accessToken);
  } finally {
    unsubscribeFromFocus();
    unsubscribeFromSession();
    clearTimeout(inactivityTimer);
    useTransferStore.setState({ [key]: undefined });
  }
}
