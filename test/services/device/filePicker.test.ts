import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { filePicker } from '@/services/device/filePicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ size: 1234, name: 'converted.jpg', extension: '.jpg' })),
}));

const options = { isSquareCrop: false };

test('reads the size of a document whose provider reports none', async () => {
  const asset = { uri: 'content://documents/1', name: 'Счёт 50%.pdf', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await filePicker.pickFile('document', options)).toMatchObject({
    file: { name: 'Счёт 50%.pdf', contentType: 'application/octet-stream', sizeBytes: 1234 },
  });
});

test.each([
  ['IMG_1.HEIC', 'IMG_1.jpg'],
  [null, 'converted.jpg'],
])('names the converted photo %s as %s', async (fileName, name) => {
  const asset = { uri: 'file:///converted.jpg', fileName, width: 4, height: 3 };
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await filePicker.pickFile('library', options)).toMatchObject({
    file: { name, image: { width: 4, height: 3 } },
  });
});

test.each(['document', 'library'] as const)('reports a cancelled %s picker', async (source) => {
  const result = { canceled: true, assets: null } as const;
  jest.mocked(getDocumentAsync).mockResolvedValue(result);
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(result);

  expect(await filePicker.pickFile(source, options)).toEqual({ status: 'cancelled' });
});

test('reports a denied camera permission without opening the camera', async () => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false } as ImagePicker.PermissionResponse);

  expect(await filePicker.pickFile('camera', options)).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('rejects when the picker fails', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('provider crashed'));

  await expect(filePicker.pickFile('document', options)).rejects.toThrow('provider crashed');
});
