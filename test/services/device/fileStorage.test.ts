import { File, Paths, UploadType } from 'expo-file-system';

import { fileStorage } from '@/services/device/fileStorage';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const entry = { key: 'file-id', name: 'Счёт 50%.pdf' };
const request = {
  url: 'http://127.0.0.1:1/files',
  headers: {},
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

function importSampleFile(): Promise<string> {
  const pickedFile = new File(Paths.cache, 'picked.txt');
  pickedFile.write('content');
  return fileStorage.importFile(pickedFile.uri);
}

/** Makes a download write its destination, and then fail if `error` is given. */
function stubDownload(error?: Error) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    const file = new File(destination.uri);
    file.write('content');
    if (error) throw error;
    return file;
  });
}

afterEach(() => fileStorage.eraseFiles());

test('finds an imported file after the app directory has moved', async () => {
  const uri = await importSampleFile();

  expect(await fileStorage.hasImportedFile(`file:///old/${Paths.basename(uri)}`)).toBe(true);
});

test('uploads the original name as a form field', async () => {
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({ status: 201, body: '{}', headers: {} });
  const uri = await importSampleFile();

  await fileStorage.uploadFile(
    { uri, name: entry.name, contentType: 'application/pdf', sizeBytes: 7 },
    request,
  );

  expect(upload.mock.calls[0]?.[1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: { name: 'Счёт 50%.pdf' },
  });
});

test('caches a download under its name', async () => {
  stubDownload();

  const { uri = '' } = await fileStorage.downloadFile(entry, request);

  expect(new File(uri).name).toBe('Счёт 50%.pdf');
  expect(await fileStorage.findCachedFile(entry)).toBe(uri);
});

test('does not cache an interrupted download', async () => {
  stubDownload(new Error('connection reset'));

  await expect(fileStorage.downloadFile(entry, request)).rejects.toThrow('connection reset');
  expect(await fileStorage.findCachedFile(entry)).toBeUndefined();
});

test.each(['response has status: 404', 'response has status 404'])(
  'reads the status from the download error "%s"',
  async (message) => {
    stubDownload(new Error(`Unable to download a file: ${message}`));

    expect(await fileStorage.downloadFile(entry, request)).toEqual({ status: 404 });
  },
);

test('erases imported and cached files', async () => {
  const importedUri = await importSampleFile();
  await fileStorage.writeCachedFile(entry, 'content');

  await fileStorage.eraseFiles();

  expect(await fileStorage.hasImportedFile(importedUri)).toBe(false);
  expect(await fileStorage.findCachedFile(entry)).toBeUndefined();
});
