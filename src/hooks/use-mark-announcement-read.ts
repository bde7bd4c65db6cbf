import { useCallback } from 'react';

import type { Announcement } from '@/models/api';

import { useEnqueueWrites } from './use-enqueue-writes';

export function useMarkAnnouncementRead(): (announcement: Announcement) => Promise<boolean> {
  const enqueueWrites = useEnqueueWrites();
  return useCallback(
    ({ id, patientId, version }) =>
      enqueueWrites([
        { kind: 'readAnnouncement', patientId, announcementId: id, body: { version } },
      ]),
    [enqueueWrites],
  );
}
