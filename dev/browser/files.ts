import type {
  FileAdapters,
  FilePicker,
  FileSharing,
  FileStorage,
  SharedFile,
} from '@/services/adapters/files';

import { fakeDevice } from '../fakes/fakeDevice';

const IMPORT_CACHE_NAME = 'fake.uploads';

const pickedFilesByUri = new Map<string, File>();
const downloadUrisByKey = new Map<string, string>();

/** An object URL dies with its page, so imported content is kept in the Cache API under this path. */
const getImportPath = (uri: string) => `/${encodeURIComponent(uri)}`;

function openFileDialog(accept: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

function readImageSize(file: File) {
  return createImageBitmap(file).then(
    ({ width, height }) => ({ width, height }),
    () => undefined,
  );
}

const picker: FilePicker = {
  async pickFile(source) {
    if (source === 'camera' && !fakeDevice.isCameraAllowed) return { status: 'denied' };
    const file = await openFileDialog(source === 'document' ? '' : 'image/*');
    if (!file) return { status: 'cancelled' };

    const uri = URL.createObjectURL(file);
    pickedFilesByUri.set(uri, file);
    const image = source === 'document' ? undefined : await readImageSize(file);
    const contentType = file.type || 'application/octet-stream';
    return {
      status: 'picked',
      file: { uri, name: file.name, contentType, sizeBytes: file.size, image },
    };
  },
};

const storage: FileStorage = {
  async importFile(uri) {
    const cache = await caches.open(IMPORT_CACHE_NAME);
    await cache.put(getImportPath(uri), new Response(pickedFilesByUri.get(uri)));
    return uri;
  },

  hasImportedFile: async (uri) => (await caches.match(getImportPath(uri))) !== undefined,

  async deleteImportedFile(uri) {
    const cache = await caches.open(IMPORT_CACHE_NAME);
    await cache.delete(getImportPath(uri));
  },

  async uploadFile({ uri, name }, { url, headers, signal, onProgress }) {
    const content = await caches.match(getImportPath(uri));
    if (!content) throw new Error(`file uri=${uri} was not imported`);
    const form = new FormData();
    form.append('name', name);
    form.append('file', await content.blob());
    signal.throwIfAborted();

    // Unlike fetch, XMLHttpRequest reports upload progress.
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [header, value] of Object.entries(headers)) request.setRequestHeader(header, value);
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    signal.addEventListener('abort', () => request.abort());
    return new Promise((resolve, reject) => {
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = ({ type }) => reject(new Error(`upload event=${type}`));
      request.send(form);
    });
  },

  findCachedFile: async ({ key }) => downloadUrisByKey.get(key),

  async downloadFile({ key }, { url, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) return { status: response.status };
    const content = await response.blob();
    onProgress(content.size);
    const uri = URL.createObjectURL(content);
    downloadUrisByKey.set(key, uri);
    return { status: response.status, uri };
  },

  writeCachedFile: async (_entry, content) => URL.createObjectURL(new Blob([content])),

  async eraseFiles() {
    pickedFilesByUri.clear();
    downloadUrisByKey.clear();
    await caches.delete(IMPORT_CACHE_NAME);
  },
};

/** Playwright receives the file as a `download` event. */
async function saveFile({ uri, name }: SharedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

const sharing: FileSharing = { openFile: saveFile, shareFile: saveFile };

export const browserFiles: FileAdapters = { picker, storage, sharing };
