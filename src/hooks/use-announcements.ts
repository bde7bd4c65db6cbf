import { router } from 'expo-router';

import type { Announcement } from '@/models/api';
import type { PatientView } from '@/models/patient-view';

import { useCurrentUser } from './use-current-user';
import { useMarkAnnouncementRead } from './use-mark-announcement-read';
import { useZonedNow } from './use-zoned-now';

export function useAnnouncements({ id, announcements }: PatientView) {
  const user = useCurrentUser();
  const editorRoute = `/patient/${id}/announcement`;
  return {
    announcements,
    userId: user.id,
    clock: useZonedNow(),
    onRead: useMarkAnnouncementRead(),
    onCreate: user.isCoordinator ? () => router.navigate(editorRoute) : undefined,
    onEdit: (announcement: Announcement) =>
      router.navigate(`${editorRoute}?announcementId=${announcement.id}`),
  };
}
