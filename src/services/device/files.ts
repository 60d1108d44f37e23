import type { FileAdapters } from '@/services/adapters/files';

import { filePicker } from './filePicker';
import { fileSharing } from './fileSharing';
import { fileStorage } from './fileStorage';

export const files: FileAdapters = {
  picker: filePicker,
  storage: fileStorage,
  sharing: fileSharing,
};
