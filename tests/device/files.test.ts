import { shareAsync } from 'expo-sharing';

import { fileCache, fileSharing } from '@/device/files';

import { files } from '../support/fake-file-system';

jest.mock('expo-file-system', () => jest.requireActual('../support/fake-file-system'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const bytes = Uint8Array.of(37, 80, 68, 70);

beforeEach(() => files.clear());

test('shares the PDF from the cache under a name without path characters', async () => {
  await fileSharing.sharePdf({ name: 'chart 2027/01.pdf', bytes });

  expect(files.get('cache/shared/chart-2027-01.pdf')).toBe(bytes);
  expect(shareAsync).toHaveBeenCalledWith('cache/shared/chart-2027-01.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('deletes the previously shared file', async () => {
  await fileSharing.sharePdf({ name: 'first.pdf', bytes });

  await fileSharing.sharePdf({ name: 'second.pdf', bytes });

  expect([...files.keys()]).toEqual(['cache/shared/second.pdf']);
});

test('clears photos and shared files, and no other cache', () => {
  for (const name of ['ImagePicker/a.jpg', 'shared/b.pdf', 'fonts/c.ttf'])
    files.set(`cache/${name}`, '');

  fileCache.clear();

  expect([...files.keys()]).toEqual(['cache/fonts/c.ttf']);
});
