import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import { useCheckDecision } from '@/hooks/use-check-decision';
import { useCheckInbox } from '@/hooks/use-check-inbox';
import { useCheckPhoto } from '@/hooks/use-check-photo';
import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePhoneCall } from '@/hooks/use-phone-call';
import { useSync } from '@/hooks/use-sync';
import { useZonedNow } from '@/hooks/use-zoned-now';
import { formatRecordSubtitle } from '@/models/administration-record';
import { EarlierChecks } from '@/ui/checks/earlier-checks';
import { NoPendingChecks } from '@/ui/checks/no-pending-checks';
import { PendingCheckCard } from '@/ui/checks/pending-check-card';
import { RejectSheet } from '@/ui/checks/reject-sheet';
import { SkeletonList } from '@/ui/primitives/skeleton-list';
import { TabScreen } from '@/ui/primitives/tab-screen';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

export default function ChecksRoute() {
  const clock = useZonedNow();
  const { isLoaded, hasFailed, isRefreshing, refresh } = useSync();
  const { pendingItems, earlierItems, isOnDuty } = useCheckInbox();
  const decision = useCheckDecision();
  const { rejection } = decision;

  return (
    <TabScreen
      title="Double checks"
      overline={`${pendingItems.length || 'None'} waiting for you`}
      refresh={{ isRefreshing, onRefresh: refresh }}
    >
      <ConnectionBanner {...useConnectionStatus()} />
      {!isLoaded && !hasFailed && <SkeletonList accessibilityLabel="Loading double checks" />}
      {isLoaded && pendingItems.length === 0 && (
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
