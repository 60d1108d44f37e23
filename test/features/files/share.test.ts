import { formatFileSize } from '@/features/files/fileSize';
import { shareFile } from '@/features/files/share';
import { getAdapters } from '@/services/adapters';

const file = { id: 'file-id', name: 'Rent.pdf', contentType: 'application/pdf', sizeBytes: 1000 };

test('shares a cached file without a download', async () => {
  const { storage, sharing } = getAdapters().files;
  jest.spyOn(storage, 'findCachedFile').mockResolvedValue('file:///cached');
  const share = jest.spyOn(sharing, 'shareFile');

  await shareFile(file);

  expect(share).toHaveBeenCalledWith(
    { uri: 'file:///cached', name: 'Rent.pdf', contentType: 'application/pdf' },
    'Share',
  );
});

test('reports a download with status 404 as a missing file', async () => {
  jest.spyOn(getAdapters().files.storage, 'downloadFile').mockResolvedValue({ status: 404 });

  await expect(shareFile(file)).rejects.toMatchObject({ code: 'file_not_found' });
});

test('reports a download without a response as a network error', async () => {
  jest.spyOn(getAdapters().files.storage, 'downloadFile').mockRejectedValue(new Error('offline'));

  await expect(shareFile(file)).rejects.toMatchObject({ code: 'network_unreachable' });
});

test.each([
  [1, 'en-GB', '1\u00a0KB'],
  [1_022_976, 'en-GB', '999\u00a0KB'],
  [1_258_291, 'de-DE', '1,2\u00a0MB'],
  [52_428_800, 'en-GB', '50\u00a0MB'],
])('formats %d bytes in %s as %s', (sizeBytes, locale, expected) => {
  expect(formatFileSize(sizeBytes, locale)).toBe(expected);
});
