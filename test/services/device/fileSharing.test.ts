import { File } from 'expo-file-system';
import { ResultCode, startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileSharing } from '@/services/device/fileSharing';

jest.mock('expo-intent-launcher', () => ({
  ResultCode: { Canceled: 0 },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const file = { uri: 'file:///cache/Rent.pdf', name: 'Rent.pdf', contentType: 'application/pdf' };
const expectedShareArguments = [file.uri, { mimeType: 'application/pdf', dialogTitle: 'Title' }];

beforeEach(() => jest.clearAllMocks());

test('shares a file with its content type', async () => {
  await fileSharing.shareFile(file, 'Title');

  expect(shareAsync).toHaveBeenCalledWith(...expectedShareArguments);
});

test('rejects when the share sheet fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('sharing is in progress'));

  await expect(fileSharing.shareFile(file, 'Title')).rejects.toThrow('sharing is in progress');
});

if (Platform.OS === 'ios') {
  test('opens a file through the share sheet', async () => {
    await fileSharing.openFile(file, 'Title');

    expect(shareAsync).toHaveBeenCalledWith(...expectedShareArguments);
  });
} else {
  test('grants a viewer read access to the content URI', async () => {
    await fileSharing.openFile(file, 'Title');

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: new File(file.uri).contentUri,
      type: 'application/pdf',
      flags: 1,
    });
  });

  test('shows nothing more after the user cancels the viewer', async () => {
    jest.mocked(startActivityAsync).mockResolvedValueOnce({ resultCode: ResultCode.Canceled });

    await fileSharing.openFile(file, 'Title');

    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('falls back to the share sheet when no viewer is installed', async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('ActivityNotFoundException'));

    await fileSharing.openFile(file, 'Title');

    expect(shareAsync).toHaveBeenCalledWith(...expectedShareArguments);
  });
}
