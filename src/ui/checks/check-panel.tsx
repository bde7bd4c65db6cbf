import type { CheckState } from '@/models/check-state';
import { formatDose } from '@/models/dose-format';
import { getRemainingMinutes } from '@/models/double-check';
import { formatClockTime, formatMinutes, type ZonedNow } from '@/models/time';
import { Banner } from '@/ui/primitives/banner';
import { Button } from '@/ui/primitives/button';

type Props = {
  state: CheckState;
  clock: ZonedNow;
  /** True on a day without advice, where the check holds the only dose. */
  showsDose: boolean;
  isOnline: boolean;
  /** True while a new as-needed dose has not reached the server, which can't check it yet. */
  isSending: boolean;
  onRequest: () => void;
  onWithdraw: (checkId: string) => unknown;
  onCallCoordinator?: () => void;
};

/** The state of a high-risk dose's double check, with the next step. */
export function CheckPanel(props: Props) {
  const { state, isOnline, isSending, onRequest, onCallCoordinator } = props;
  if (state.kind === 'approved') return <CheckBanner {...props} />;

  return (
    <>
      <CheckBanner {...props} />
      {!isOnline && (
        <Banner
          tone="warning"
          icon="offline"
          title="A double check needs a connection"
          message="This dose can’t be signed as given until a colleague has approved it."
          action={
            onCallCoordinator && {
              label: 'Call the coordinator',
              icon: 'call',
              onPress: onCallCoordinator,
            }
          }
        />
      )}
      {state.kind !== 'pending' && (
        <Button
          label="Request double check"
          icon="checks"
          isDisabled={!isOnline}
          isLoading={isOnline && isSending}
          onPress={onRequest}
        />
      )}
    </>
  );
}

function CheckBanner({ state, clock, showsDose, isOnline, onWithdraw }: Props) {
  if (state.kind === 'needed') return null;
  const { check } = state;
  const dose = showsDose && check.dose !== null ? `${formatDose(check.dose, 'mg')}. ` : '';

  switch (state.kind) {
    case 'pending': {
      const requester = state.isOwn ? '' : `Asked by ${check.requestedByName}. `;
      const remaining = formatMinutes(getRemainingMinutes(check, clock.now));
      const withdraw = {
        label: 'Withdraw',
        accessibilityLabel: 'Withdraw the double check',
        onPress: () => onWithdraw(check.id),
      };
      return (
        <Banner
          tone="info"
          icon="pending"
          title={`Waiting for ${check.checkerName}`}
          message={`${dose}${requester}Double check pending, expires in ${remaining}`}
          action={state.isOwn && isOnline ? withdraw : undefined}
        />
      );
    }
    case 'approved': {
      const deadline = formatClockTime(check.approvalExpiresAt ?? clock.now, clock.timeZone);
      return (
        <Banner
          tone="success"
          icon="approved"
          title={`Approved by ${check.checkerName}`}
          message={`${dose}This approval is valid until ${deadline}.`}
        />
      );
    }
    case 'approvedForColleague':
      return (
        <Banner
          tone="warning"
          title={`${check.requestedByName} is about to give this dose`}
          message="The approval is theirs alone. Speak to them before you give it."
        />
      );
    case 'rejected':
      return (
        <Banner
          tone="danger"
          title={`Rejected by ${check.checkerName}`}
          message={check.note ?? undefined}
        />
      );
    case 'expired':
      return (
        <Banner
          tone="warning"
          title="Double check expired"
          message={`${check.checkerName} did not answer in time. Ask again.`}
        />
      );
    case 'approvalLapsed':
      return <Banner tone="warning" title="The approval is no longer valid" message="Ask again." />;
    case 'voided':
      return (
        <Banner tone="warning" title="The dose changed after the request" message="Ask again." />
      );
  }
}
