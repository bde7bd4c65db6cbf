import { formatLastGiven } from '@/models/administration-record';
import { isUrgentAnnouncement } from '@/models/announcements';
import type { InboxCheck } from '@/models/check-inbox';
import { getDoseNotices } from '@/models/dose-notices';
import { getRemainingMinutes } from '@/models/double-check';
import { formatClockTime, formatMinutes, type ZonedNow } from '@/models/time';
import { DoseNoticeList } from '@/ui/administration/dose-notice-list';
import { PatientHeader } from '@/ui/patient/patient-header';
import { AppText } from '@/ui/primitives/app-text';
import { Banner } from '@/ui/primitives/banner';
import { Button } from '@/ui/primitives/button';
import { ButtonRow } from '@/ui/primitives/button-row';
import { Card } from '@/ui/primitives/card';
import { Chip } from '@/ui/primitives/chip';
import { Row } from '@/ui/primitives/flex';
import { Skeleton } from '@/ui/primitives/skeleton';
import { radius } from '@/ui/tokens/metrics';

import { DosePhotoPreview, PHOTO_HEIGHT } from './dose-photo';
import { DoseSummaryPanel } from './dose-summary-panel';
import { useHasJustMoved } from './use-has-just-moved';

type Props = {
  item: InboxCheck;
  /** The card's index in the list. */
  index: number;
  clock: ZonedNow;
  photo: { uri: string | undefined; hasFailed: boolean; retry: () => void };
  isOnline: boolean;
  isApproving: boolean;
  onApprove: () => unknown;
  onReject: () => void;
  onCall: (phoneNumber: string) => void;
};

export function PendingCheckCard({
  item,
  index,
  clock,
  photo,
  isOnline,
  isApproving,
  ...actions
}: Props) {
  const { patient, administration, check } = item;
  const hasJustMoved = useHasJustMoved(index);
  const subject = `${administration.drug} for ${patient.name}`;
  const remaining = formatMinutes(getRemainingMinutes(check, clock.now));

  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <AppText variant="caption" color="textSecondary">
          From <AppText variant="captionStrong">{check.requestedByName}</AppText>
          {` · ${formatClockTime(check.createdAt, clock.timeZone)}`}
        </AppText>
        <Chip tone="info" icon="pending" label={`${remaining} left`} />
      </Row>
      <PatientHeader patient={patient} />
      <DoseNoticeList
        notices={getDoseNotices(patient, administration, clock)}
        onCall={actions.onCall}
      />
      {patient.announcements.filter(isUrgentAnnouncement).map(({ id, title, body }) => (
        <Banner key={id} tone="warning" icon="announcement" title={title} message={body} />
      ))}
      <DoseSummaryPanel administration={{ ...administration, dose: check.dose }} clock={clock} />
      <AppText variant="caption" color="textSecondary">
        {administration.dose === null && 'The service advised this dose by phone. '}
        {`Last given: ${formatLastGiven(item, clock)}`}
      </AppText>
      {check.photoId !== null && <CheckPhoto {...photo} />}
      <ButtonRow>
        <Button
          label="Reject"
          accessibilityLabel={`Reject ${subject}`}
          variant="danger"
          size="medium"
          isDisabled={!isOnline || isApproving}
          onPress={actions.onReject}
        />
        <Button
          label="Approve"
          accessibilityLabel={`Approve ${subject}`}
          icon="approved"
          size="medium"
          isDisabled={!isOnline || hasJustMoved}
          isLoading={isApproving}
          ignoresRepeatedTap
          onPress={actions.onApprove}
        />
      </ButtonRow>
      {!isOnline && (
        <AppText variant="caption" color="textSecondary" align="center">
          A double check needs a connection.
        </AppText>
      )}
    </Card>
  );
}

function CheckPhoto({ uri, hasFailed, retry }: Props['photo']) {
  if (uri) return <DosePhotoPreview uri={uri} />;
  if (!hasFailed) return <Skeleton height={PHOTO_HEIGHT} radius={radius.field} />;
  return (
    <Banner
      tone="warning"
      icon="photo"
      title="The photo could not be loaded"
      action={{ label: 'Try again', onPress: retry }}
    />
  );
}
