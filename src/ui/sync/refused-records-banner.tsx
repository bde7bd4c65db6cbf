import { formatCount } from '@/models/dose-format';
import { Banner } from '@/ui/primitives/banner';

type Props = { refusedCount: number; onPress?: () => void };

export function RefusedRecordsBanner({ refusedCount, onPress }: Props) {
  return (
    <Banner
      tone="danger"
      title={`${formatCount(refusedCount, 'record was', 'records were')} not accepted`}
      message="See what happened before you continue."
      onPress={onPress}
    />
  );
}
