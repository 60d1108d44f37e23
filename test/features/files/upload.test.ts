import { focusManager } from '@tanstack/react-query';

import { cancelTransfer, isTransferCancelled } from '@/features/files/transfer';
import { discardLocalFile, pickFile, uploadFile } from '@/features/files/upload';
import { getAdapters } from '@/services/adapters';
import type { LocalFile, TransferRequest } from '@/services/adapters/files';
import { eraseLocalData } from '@/services/session';

import { signIn } from '../../support/fixtures';

const file: LocalFile = {
  uri: 'file:///picked',
  name: 'Счёт 50%.pdf',
  contentType: 'application/pdf',
  sizeBytes: 1000,
};

const getStorage = () => getAdapters().files.storage;

function pickFileOfSize(sizeBytes: number) {
  jest
    .spyOn(getAdapters().files.picker, 'pickFile')
    .mockResolvedValue({ status: 'picked', file: { ...file, sizeBytes } });
  return pickFile('document', 'attachment');
}

/** Starts an upload that never completes, and returns its request and its eventual error. */
async function startStalledUpload() {
  await getStorage().importFile(file.uri);
  const started = new Promise<TransferRequest>((resolve) => {
    jest.spyOn(getStorage(), 'uploadFile').mockImplementation((_file, request) => {
      resolve(request);
      return new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject));
    });
  });
  const failure = uploadFile(file).catch((error: unknown) => error);
  return { request: await started, failure };
}

async function stubUploadResponse(status: number, body: string) {
  await getStorage().importFile(file.uri);
  return jest.spyOn(getStorage(), 'uploadFile').mockResolvedValue({ status, body });
}

beforeEach(signIn);
afterEach(() => jest.useRealTimers());

test('keeps a picked file of 52,428,800 bytes', async () => {
  await pickFileOfSize(52_428_800);

  expect(await getStorage().hasImportedFile(file.uri)).toBe(true);
});

test.each([
  [52_428_801, 'file_too_large'],
  [0, 'file_empty'],
])('refuses a picked file of %d bytes with %s', async (sizeBytes, code) => {
  await expect(pickFileOfSize(sizeBytes)).rejects.toMatchObject({ code });

  expect(await getStorage().hasImportedFile(file.uri)).toBe(false);
});

test('uploads with the session token and returns the stored file', async () => {
  const upload = await stubUploadResponse(201, '{"id":"file-id"}');

  expect(await uploadFile(file)).toEqual({ id: 'file-id' });
  expect(upload.mock.calls[0]?.[1]).toMatchObject({
    url: 'http://127.0.0.1:1/files',
    headers: { Authorization: 'Bearer session-token' },
  });
});

test.each([
  [422, '{"status":422,"code":"file_quota_exceeded"}', 'file_quota_exceeded'],
  [502, '<html>Bad Gateway</html>', 'service_unavailable'],
])('reports status %d with body %s as %s', async (status, body, code) => {
  await stubUploadResponse(status, body);

  await expect(uploadFile(file)).rejects.toMatchObject({ code });
});

test('rejects a discarded file without a request', async () => {
  const upload = await stubUploadResponse(201, '{}');
  await discardLocalFile(file);

  await expect(uploadFile(file)).rejects.toMatchObject({ code: 'file_not_found' });
  expect(upload).not.toHaveBeenCalled();
});

test('times out 30 s after the last progress, not after the start', async () => {
  jest.useFakeTimers();
  const { request, failure } = await startStalledUpload();

  jest.advanceTimersByTime(29_000);
  request.onProgress(100);
  jest.advanceTimersByTime(29_000);
  expect(request.signal.aborted).toBe(false);
  jest.advanceTimersByTime(1000);

  expect(await failure).toMatchObject({ code: 'request_timeout' });
});

test('does not count time in the background as inactivity', async () => {
  jest.useFakeTimers();
  const { request, failure } = await startStalledUpload();

  focusManager.setFocused(false);
  jest.advanceTimersByTime(120_000);
  focusManager.setFocused(true);
  expect(request.signal.aborted).toBe(false);
  jest.advanceTimersByTime(30_000);

  expect(await failure).toMatchObject({ code: 'request_timeout' });
});

test('reports a cancelled upload as cancelled', async () => {
  const { failure } = await startStalledUpload();

  cancelTransfer(file);

  expect(isTransferCancelled(await failure)).toBe(true);
});

test('signing out cancels the upload', async () => {
  const { failure } = await startStalledUpload();

  await eraseLocalData();

  expect(isTransferCancelled(await failure)).toBe(true);
});

test('signing out erases a picked file', async () => {
  await getStorage().importFile(file.uri);

  await eraseLocalData();

  expect(await getStorage().hasImportedFile(file.uri)).toBe(false);
});
