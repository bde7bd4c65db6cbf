import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileCache, FileSharing } from '@/services/services';

const SHARED_DIRECTORY_NAME = 'shared';

// expo-image-picker and expo-image-manipulator write to the directories named after them.
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', SHARED_DIRECTORY_NAME];

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const fileCache: FileCache = {
  clear() {
    for (const name of CACHE_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
  },
};

export const fileSharing: FileSharing = {
  // On Android the receiving app reads the file after shareAsync resolves, so the file stays
  // until the next share or the end of the session.
  async sharePdf({ name, bytes }) {
    const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
    deleteIfPresent(directory);
    directory.create();
    const file = new File(directory, name.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
    file.create();
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
