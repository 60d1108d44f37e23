import type { LocalFile } from '@/services/adapters/files';
import type { Schemas } from '@/services/api';

export type { LocalFile };
export type StoredFile = Schemas['StoredFile'];

export function isStoredFile(file: StoredFile | LocalFile): file is StoredFile {
  return 'id' in file;
}
