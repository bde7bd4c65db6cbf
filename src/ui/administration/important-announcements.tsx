import type { Announcement } from '@/models/api';
import { Banner } from '@/ui/primitives/banner';

type Props = { announcements: Announcement[]; onRead: (announcement: Announcement) => unknown };

/** The important announcements that the user has not read yet. */
export function ImportantAnnouncements({ announcements, onRead }: Props) {
  return announcements
    .filter(({ priority, isRead }) => priority === 'important' && !isRead)
    .map((announcement) => (
      <Banner
        key={announcement.id}
        tone="warning"
        icon="announcement"
        title={announcement.title}
        message={announcement.body}
        action={{
          label: 'Mark as read',
          accessibilityLabel: `Mark as read: ${announcement.title}`,
          onPress: () => onRead(announcement),
        }}
      />
    ));
}
