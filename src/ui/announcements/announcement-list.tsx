import type { Announcement } from '@/models/api';
import type { ZonedNow } from '@/models/time';
import { Button, type ButtonAction } from '@/ui/primitives/button';
import { StateMessage } from '@/ui/primitives/state-message';

import { AnnouncementCard } from './announcement-card';

type Props = {
  announcements: Announcement[];
  userId: string;
  clock: ZonedNow;
  /** Undefined unless the user is a coordinator. */
  onCreate?: () => void;
  onRead: (announcement: Announcement) => unknown;
  onEdit: (announcement: Announcement) => void;
};

export function AnnouncementList({
  announcements,
  userId,
  clock,
  onCreate,
  onRead,
  onEdit,
}: Props) {
  const createAction: ButtonAction | undefined = onCreate && {
    label: 'New announcement',
    icon: 'add',
    onPress: onCreate,
  };

  if (announcements.length === 0) {
    return (
      <StateMessage
        illustration="announcements"
        title="No announcements"
        message={
          onCreate
            ? 'Tell your team what to know before the next dose.'
            : 'What your coordinator writes about this patient appears here.'
        }
        action={createAction}
      />
    );
  }
  return (
    <>
      {createAction && <Button {...createAction} variant="tonal" size="medium" />}
      {announcements.map((announcement) => (
        <AnnouncementCard
          key={announcement.id}
          announcement={announcement}
          isOwn={announcement.authorId === userId}
          clock={clock}
          onRead={() => onRead(announcement)}
          onEdit={() => onEdit(announcement)}
        />
      ))}
    </>
  );
}
