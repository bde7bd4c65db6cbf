import { describeSyncProgress, type ConnectionSummary } from '@/models/connection-notice';
import { formatCount } from '@/models/dose-format';
import type { QueueItem } from '@/models/queue-text';
import { AppText } from '@/ui/primitives/app-text';
import { Banner } from '@/ui/primitives/banner';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { Column } from '@/ui/primitives/flex';
import { ListRow } from '@/ui/primitives/list-row';
import { ScreenList } from '@/ui/primitives/screen-list';
import { SectionHeading } from '@/ui/primitives/section-heading';
import { StackScreen } from '@/ui/primitives/stack-screen';
import { StateMessage } from '@/ui/primitives/state-message';
import { VirtualRow } from '@/ui/primitives/virtual-row';
import { spacing } from '@/ui/tokens/metrics';

import { RefusedRecordCard } from './refused-record-card';

type Props = {
  status: ConnectionSummary & { refusedCount: number; isRetrying: boolean; onRetry: () => unknown };
  items: QueueItem[];
  unreadableEntryIds: string[];
  onAcknowledge: (entryId: string) => unknown;
  onOpen: (route: string) => void;
  onBack: () => void;
};

export function SyncView({
  status,
  items,
  unreadableEntryIds,
  onAcknowledge,
  onOpen,
  onBack,
}: Props) {
  const { isOnline, hasSyncFailed, refusedCount } = status;
  const waitingItems = items.filter(({ refusal }) => refusal === null);
  const refusedItems = items.filter(({ refusal }) => refusal !== null);
  const hasProblem = !isOnline || hasSyncFailed;
  const progressText = describeSyncProgress(status);

  const header = (
    <Column>
      {!isOnline && (
        <Banner tone="warning" icon="offline" title="You are offline" message={progressText} />
      )}
      {isOnline && hasSyncFailed && (
        <Banner tone="warning" title="Sync failed" message={progressText} />
      )}
      {refusedCount > 0 && (
        <SectionHeading title="Not accepted" detail={formatCount(refusedCount, 'record')} />
      )}
      {refusedItems.map((item) => (
        <RefusedRecordCard
          key={item.id}
          item={item}
          onOpen={onOpen}
          onAcknowledge={() => onAcknowledge(item.id)}
        />
      ))}
      {unreadableEntryIds.map((entryId) => (
        <Card key={entryId}>
          <Banner
            tone="danger"
            title="One of your records on this phone is damaged and can’t be sent."
            message="Check the doses and INR values that you recorded, and record again what is missing."
          />
          <Button
            label="Understood"
            size="medium"
            ignoresRepeatedTap
            onPress={() => onAcknowledge(entryId)}
          />
        </Card>
      ))}
      {waitingItems.length > 0 && (
        <SectionHeading
          title="Waiting to send"
          detail={formatCount(waitingItems.length, 'record')}
        />
      )}
      {waitingItems.length === 0 && refusedCount === 0 && (
        <StateMessage
          illustration={hasProblem ? 'offline' : 'allClear'}
          title="Everything is sent"
          message={
            hasProblem
              ? 'You can keep signing doses. They are saved on this phone and sent later.'
              : progressText
          }
        />
      )}
    </Column>
  );

  const retryButton = (
    <Button
      label={hasProblem ? 'Try again' : 'Sync now'}
      icon="retry"
      variant={hasProblem ? 'primary' : 'tonal'}
      isLoading={status.isRetrying}
      onPress={status.onRetry}
    />
  );

  return (
    <StackScreen title="Sync" onBack={onBack} footer={retryButton} hasList>
      <ScreenList
        data={waitingItems}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={{ marginBottom: spacing.md }}
        renderItem={({ item, index }) => (
          <VirtualRow isFirst={index === 0} isLast={index === waitingItems.length - 1}>
            <ListRow icon="unsent" title={item.patientName} subtitle={item.doseName ?? undefined}>
              <AppText variant="captionStrong">{item.action}</AppText>
            </ListRow>
          </VirtualRow>
        )}
      />
    </StackScreen>
  );
}
