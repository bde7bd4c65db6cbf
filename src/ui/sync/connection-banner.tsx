import {
  describeSyncProgress,
  hasConnectionNotice,
  type ConnectionSummary,
} from '@/models/connection-notice';
import { Banner } from '@/ui/primitives/banner';
import { Column } from '@/ui/primitives/flex';

import { RefusedRecordsBanner } from './refused-records-banner';

type Props = ConnectionSummary & {
  refusedCount: number;
  isRetrying: boolean;
  onRetry: () => unknown;
  onOpen: () => void;
  /** True if the screen has no records, and so reports a failed first download by itself. */
  isScreenEmpty?: boolean;
};

/** Renders nothing while the app is online, up to date and without refused records. */
export function ConnectionBanner({
  refusedCount,
  isRetrying,
  onRetry,
  onOpen,
  isScreenEmpty,
  ...summary
}: Props) {
  const { isOnline, lastUpdated } = summary;
  const screenOffersRetry = isScreenEmpty && lastUpdated === null;
  const hasSyncFailed = summary.hasSyncFailed && !screenOffersRetry;
  const retryAction = { label: isRetrying ? 'Retrying…' : 'Retry', onPress: onRetry };
  if (!hasConnectionNotice({ ...summary, hasSyncFailed, refusedCount })) return null;
  return (
    <Column gap="sm">
      {refusedCount > 0 && <RefusedRecordsBanner refusedCount={refusedCount} onPress={onOpen} />}
      {!isOnline && (
        <Banner
          tone="warning"
          icon="offline"
          title="You are offline"
          message={describeSyncProgress(summary)}
          action={screenOffersRetry ? undefined : retryAction}
          onPress={onOpen}
        />
      )}
      {isOnline && hasSyncFailed && (
        <Banner
          tone="warning"
          title="Sync failed"
          message={describeSyncProgress(summary)}
          action={retryAction}
        />
      )}
    </Column>
  );
}
