import type { ChartStatus } from '@/models/administration-chart';
import { Banner } from '@/ui/primitives/banner';
import { SkeletonList } from '@/ui/primitives/skeleton-list';
import { StateMessage } from '@/ui/primitives/state-message';

type Props = { status: ChartStatus; hasDoses: boolean };

/** Explains a week that is empty or incomplete. */
export function ChartStatusMessage({ status, hasDoses }: Props) {
  if (status.kind === 'loading') {
    return <SkeletonList rowCount={4} accessibilityLabel="Loading the chart" />;
  }
  if (status.kind === 'ready') {
    if (hasDoses) return null;
    return (
      <StateMessage
        illustration="doses"
        title="No doses in this week"
        message="Use the arrows to see another week."
      />
    );
  }

  const hasFailed = status.kind === 'failed';
  const cause = hasFailed ? status.message : 'The full chart needs a connection.';
  const action = hasFailed ? { label: 'Try again', onPress: status.retry } : undefined;
  if (hasDoses) {
    return (
      <Banner
        tone="warning"
        title="This week is incomplete"
        message={`An empty square may be a dose that is not on this phone. ${cause}`}
        action={action}
      />
    );
  }
  return (
    <StateMessage
      illustration={hasFailed ? 'error' : 'offline'}
      title="This week could not be loaded"
      message={cause}
      action={action}
    />
  );
}
