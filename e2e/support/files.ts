import { mkdir, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

export const SAMPLE_PHOTO_PATH = 'assets/icon.png';

type FilePayload = { name: string; mimeType: string; buffer: Buffer };

/** Picks `file`, a path or its content, in the open `FilePickerSheet`. */
export async function attachFile(
  page: Page,
  source: 'Photo library' | 'Camera' | 'Document',
  file: string | FilePayload,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('dialog').getByRole('button', { name: source }).click();
  await (await fileChooser).setFiles(file);
}

/** Creates a file of zero bytes that takes no disk space, and returns `outputPath`. */
export async function createSparseFile(outputPath: string, sizeBytes: number): Promise<string> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, '');
  await truncate(outputPath, sizeBytes);
  return outputPath;
}
