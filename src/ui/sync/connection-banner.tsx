import {
  describeSyncProgress,
  hasConnectionNotice,
  type ConnectionSummary,
} from '@/models/connection-notice';
import { formatCount } from '@/models/dose-format';
import { Banner } from '@/ui/primitives/banner';
import { Column } from '@/ui/primitives/flex';

type Props = ConnectionSummary & {
  refusedCount: number;
  isRetrying: boolean;
  onRetry: () => unknown;
  onOpen: () => void;
};

/** Renders nothing while the app is online, up to date and without refused records. */
export function ConnectionBanner({ refusedCount, isRetrying, onRetry, onOpen, ...summary }: Props) {
  const { isOnline, hasSyncFailed } = summary;
  if (!hasConnectionNotice({ ...summary, refusedCount })) return null;
  return (
    <Column gap="sm">
      {refusedCount > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(refusedCount, 'record was', 'records were')} not accepted`}
          message="See what happened before you continue."
          onPress={onOpen}
        />
      )}
      {!isOnline && (
        <Banner
          tone="warning"
          icon="offline"
          title="You are offline"
          message={describeSyncProgress(summary)}
          onPress={onOpen}
        />
      )}
      {isOnline && hasSyncFailed && (
        <Banner
          tone="warning"
          title="Sync failed"
          message={describeSyncProgress(summary)}
          action={{ label: isRetrying ? 'Retrying…' : 'Retry', onPress: onRetry }}
        />
      )}
    </Column>
  );
}
