import { z } from 'zod';

import type { Announcement, Schemas } from './api';
import type { Badge } from './badge';
import { formatCount } from './dose-format';
import { createTextSchema } from './text-schema';
import { formatDateAndTime, type ZonedNow } from './time';

export const MAX_TITLE_LENGTH = 80;
export const MAX_BODY_LENGTH = 2000;

export type AnnouncementValues = z.input<typeof announcementSchema>;

export const announcementSchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH).min(1, 'Give the announcement a title.'),
  body: createTextSchema(MAX_BODY_LENGTH).min(1, 'Write what your team should know.'),
  priority: z.enum(['normal', 'important']),
  shared: z.boolean(),
});

const SHARE_STATES: Record<Schemas['SendStatus'], Badge> = {
  queued: { label: 'Sending', tone: 'info', icon: 'pending' },
  sent: { label: 'Arrived', tone: 'success', icon: 'check' },
  failed: { label: 'Not arrived, retrying', tone: 'danger', icon: 'alert' },
};

/** True if the user must see this announcement before they sign a dose. */
export function isUrgentAnnouncement({ priority, isRead }: Announcement): boolean {
  return priority === 'important' && !isRead;
}

export function getAnnouncementBadges({ priority, isRead, shared }: Announcement): Badge[] {
  const badges: Badge[] = [];
  if (!isRead) badges.push({ label: 'New', tone: 'accent' });
  if (priority === 'important') {
    badges.push({ label: 'Important', tone: 'warning', icon: 'announcement' });
  }
  if (shared) badges.push({ label: 'Shared', tone: 'neutral' });
  return badges;
}

export function getShareBadge({ sendStatus }: Schemas['AnnouncementShareResponse']): Badge {
  return SHARE_STATES[sendStatus];
}

export function formatAnnouncementOrigin(announcement: Announcement, clock: ZonedNow): string {
  const origin = `${announcement.authorName} · ${formatDateAndTime(announcement.updatedAt, clock)}`;
  return announcement.version > 1 ? `${origin} · edited` : origin;
}

export function formatReadCount({ readCount, teammateCount }: Announcement): string {
  return `Read by ${readCount} of ${formatCount(teammateCount, 'teammate')}`;
}
