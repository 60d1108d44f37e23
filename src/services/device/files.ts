import { shareAsync } from 'expo-sharing';

import type { FileAdapters } from '@/services/adapters/files';

import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';

export const files: FileAdapters = {
  picker: filePicker,
  storage: fileStorage,
  sharing: {
    shareFile: ({ uri, contentType }, dialogTitle) =>
      shareAsync(uri, { mimeType: contentType, dialogTitle }),
  },
};
