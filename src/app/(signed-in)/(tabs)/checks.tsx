import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import { useCheckDecision } from '@/hooks/use-check-decision';
import { useCheckInbox } from '@/hooks/use-check-inbox';
import { useCheckPhoto } from '@/hooks/use-check-photo';
import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePhoneCall } from '@/hooks/use-phone-call';
import { useTeamStatus } from '@/hooks/use-team-status';
import { useZonedNow } from '@/hooks/use-zoned-now';
import { formatRecordSubtitle } from '@/models/administration-record';
import { EarlierChecks } from '@/ui/checks/earlier-checks';
import { NoPendingChecks } from '@/ui/checks/no-pending-checks';
import { PendingCheckCard } from '@/ui/checks/pending-check-card';
import { RejectSheet } from '@/ui/checks/reject-sheet';
import { NoPatientsState } from '@/ui/patient-list/no-patients-state';
import { TabScreen } from '@/ui/primitives/tab-screen';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

export default function ChecksRoute() {
  const clock = useZonedNow();
  const { refresh, noPatients } = useTeamStatus();
  const { pendingItems, earlierItems, isOnDuty } = useCheckInbox();
  const decision = useCheckDecision();
  const { rejection } = decision;
  const isLoaded = noPatients.cause === 'empty';
  const isEmpty = pendingItems.length === 0;

  return (
    <TabScreen
      title="Double checks"
      overline={
        isLoaded || !isEmpty ? `${pendingItems.length || 'None'} waiting for you` : 'Not loaded yet'
      }
      refresh={refresh}
    >
      <ConnectionBanner {...useConnectionStatus()} isScreenEmpty={isEmpty} />
      {!isLoaded && isEmpty && <NoPatientsState {...noPatients} subject="double checks" />}
      {isLoaded && isEmpty && (
        <NoPendingChecks isOnDuty={isOnDuty} onOpenSettings={() => router.navigate('/settings')} />
      )}
      {pendingItems.map((item, index) => (
        <PendingCheck
          key={item.check.id}
          item={item}
          index={index}
          clock={clock}
          isApproving={decision.decidingCheckId === item.check.id}
          onApprove={() => decision.approve(item)}
          onReject={() => decision.openRejection(item)}
        />
      ))}
      <EarlierChecks items={earlierItems} clock={clock} />
      <RejectSheet
        isVisible={rejection?.isVisible ?? false}
        subtitle={rejection ? formatRecordSubtitle(rejection.item, clock) : ''}
        errorText={decision.errorText}
        onReject={decision.reject}
        onClose={decision.closeRejection}
      />
    </TabScreen>
  );
}

type PendingCheckProps = Omit<
  ComponentProps<typeof PendingCheckCard>,
  'photo' | 'isOnline' | 'onCall'
>;

function PendingCheck(props: PendingCheckProps) {
  const photo = useCheckPhoto(props.item.check.photoId);
  return (
    <PendingCheckCard {...props} photo={photo} isOnline={useIsOnline()} onCall={usePhoneCall()} />
  );
}
