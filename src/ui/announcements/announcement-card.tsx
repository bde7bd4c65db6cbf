import {
  formatAnnouncementOrigin,
  formatReadCount,
  getAnnouncementBadges,
  getShareBadge,
} from '@/models/announcements';
import type { Announcement } from '@/models/api';
import type { ZonedNow } from '@/models/time';
import { AppText } from '@/ui/primitives/app-text';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { Chip } from '@/ui/primitives/chip';
import { ChipList } from '@/ui/primitives/chip-list';
import { Column, Row } from '@/ui/primitives/flex';

type Props = {
  announcement: Announcement;
  isOwn: boolean;
  clock: ZonedNow;
  onRead: () => unknown;
  onEdit: () => void;
};

export function AnnouncementCard({ announcement, isOwn, clock, onRead, onEdit }: Props) {
  const { title, body, isRead, shares } = announcement;
  return (
    <Card>
      <ChipList badges={getAnnouncementBadges(announcement)} />
      <Column gap="xs">
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText>{body}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatAnnouncementOrigin(announcement, clock)}
        </AppText>
      </Column>
      {!isRead && (
        <Button
          label="Mark as read"
          accessibilityLabel={`Mark as read: ${title}`}
          icon="check"
          variant="tonal"
          size="small"
          onPress={onRead}
        />
      )}
      {isOwn &&
        shares.map((share) => (
          <Row key={share.providerName} justify="space-between" isWrapping>
            <AppText variant="caption">{share.providerName}</AppText>
            <Chip {...getShareBadge(share)} />
          </Row>
        ))}
      {isOwn && (
        <Row justify="space-between">
          <AppText variant="captionStrong">{formatReadCount(announcement)}</AppText>
          <Button
            label="Edit"
            accessibilityLabel={`Edit: ${title}`}
            icon="edit"
            variant="secondary"
            size="small"
            onPress={onEdit}
          />
        </Row>
      )}
    </Card>
  );
}
