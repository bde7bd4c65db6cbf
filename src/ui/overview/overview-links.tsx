import { ListRow } from '@/ui/primitives/list-row';
import { RowGroup } from '@/ui/primitives/row-group';
import { SectionHeading } from '@/ui/primitives/section-heading';

type Props = {
  onOpenChart: () => void;
  onOpenAbsence: () => void;
  /** Given only to a user who may unlink patients. */
  onUnlink?: () => void;
};

export function OverviewLinks({ onOpenChart, onOpenAbsence, onUnlink }: Props) {
  return (
    <>
      <SectionHeading title="More" />
      <RowGroup>
        <ListRow
          icon="chart"
          title="Administration chart"
          subtitle="Earlier days and the monthly PDF"
          onPress={onOpenChart}
        />
        <ListRow
          icon="absence"
          title="Absence"
          subtitle="Hospital stay or leave"
          onPress={onOpenAbsence}
        />
        {onUnlink && (
          <ListRow icon="unlink" title="Unlink patient" isDestructive onPress={onUnlink} />
        )}
      </RowGroup>
    </>
  );
}
