import type { HistoryState } from '@/models/administration-history';
import { AppText } from '@/ui/primitives/app-text';
import { Banner } from '@/ui/primitives/banner';
import { IconTile } from '@/ui/primitives/icon-tile';
import { ListRow } from '@/ui/primitives/list-row';
import { RowGroup } from '@/ui/primitives/row-group';
import { SectionHeading } from '@/ui/primitives/section-heading';
import { SkeletonList } from '@/ui/primitives/skeleton-list';

export function HistorySection({ history }: { history: HistoryState }) {
  if (history.kind === 'ready' && history.entries.length === 0) return null;
  return (
    <>
      <SectionHeading title="History" />
      <HistoryContent history={history} />
    </>
  );
}

function HistoryContent({ history }: { history: HistoryState }) {
  switch (history.kind) {
    case 'loading':
      return <SkeletonList rowCount={1} accessibilityLabel="Loading the history" />;
    case 'offline':
      return <Banner tone="neutral" icon="offline" title="The history needs a connection" />;
    case 'failed':
      return (
        <Banner
          tone="warning"
          title="The history could not be loaded"
          action={{ label: 'Try again', onPress: history.retry }}
        />
      );
    case 'ready':
      return (
        <RowGroup>
          {history.entries.map(({ id, title, origin, icon, tone, details }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={origin}
              leading={<IconTile icon={icon} tone={tone} />}
            >
              {details.length > 0 && <AppText variant="caption">{details.join('\n')}</AppText>}
            </ListRow>
          ))}
        </RowGroup>
      );
  }
}
