import { router } from 'expo-router';

import type { Announcement } from '@/models/api';
import type { PatientView } from '@/models/patient-view';
import { getPatientRoute } from '@/models/routes';

import { useCurrentUser } from './use-current-user';
import { useListClock } from './use-list-clock';
import { useMarkAnnouncementRead } from './use-mark-announcement-read';

export function useAnnouncements({ id, announcements }: PatientView) {
  const user = useCurrentUser();
  const editorRoute = `${getPatientRoute(id)}/announcement`;
  return {
    announcements,
    userId: user.id,
    clock: useListClock(),
    onRead: useMarkAnnouncementRead(),
    onCreate: user.isCoordinator ? () => router.navigate(editorRoute) : undefined,
    onEdit: (announcement: Announcement) =>
      router.navigate(`${editorRoute}?announcementId=${announcement.id}`),
  };
}
