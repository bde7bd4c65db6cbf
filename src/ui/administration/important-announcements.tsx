import type { Announcement } from '@/models/api';
import { Banner } from '@/ui/primitives/banner';

type Props = { announcements: Announcement[]; onRead: (announcement: Announcement) => unknown };

export function ImportantAnnouncements({ announcements, onRead }: Props) {
  return announcements.map((announcement) => (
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
