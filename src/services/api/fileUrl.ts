import { getServerUrl } from './client';
import type { Schemas } from './types';

export function getFileUrl(fileId: string, variant: Schemas['FileVariant']): string {
  return `${getServerUrl()}/files/${encodeURIComponent(fileId)}/${variant}`;
}
