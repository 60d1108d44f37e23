import { ApiError } from '@/services/api';
import { formatDecimal } from '@/utils/numbers';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const MAX_FILE_BYTES = 50 * MEGABYTE;

/** Throws the error that the server would answer with, so that nothing is uploaded. */
export function validateFileSize(sizeBytes: number): void {
  const detail = `sizeBytes=${sizeBytes} must be between 1 and ${MAX_FILE_BYTES}`;
  if (sizeBytes > MAX_FILE_BYTES) throw new ApiError('file_too_large', { detail, status: 413 });
  if (sizeBytes === 0) throw new ApiError('file_empty', { detail, status: 422 });
}

export function formatFileSize(sizeBytes: number, locale: string): string {
  const kilobyteCount = Math.ceil(sizeBytes / KILOBYTE);
  if (kilobyteCount < 1000) return `${kilobyteCount}\u00a0KB`;
  return `${formatDecimal((sizeBytes / MEGABYTE).toFixed(1), locale)}\u00a0MB`;
}
