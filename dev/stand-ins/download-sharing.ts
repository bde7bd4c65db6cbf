import type { FileSharing } from '@/services/services';

/** Downloads the file in place of opening a share sheet. */
export const downloadSharing: FileSharing = {
  async sharePdf({ name, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: 'application/pdf' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
