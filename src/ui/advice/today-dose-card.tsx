import type { Advice, Order } from '@/models/api';
import { capitalize, formatAmount, formatDose, formatTabletCount } from '@/models/dose-format';
import { formatAdviceBasis } from '@/models/inr-format';
import type { ZonedNow } from '@/models/time';
import { AppText } from '@/ui/primitives/app-text';
import { Card } from '@/ui/primitives/card';
import { Column } from '@/ui/primitives/flex';
import { KeyFigure } from '@/ui/primitives/key-figure';

type Props = { doseMg: number; advice: Advice; order: Order | undefined; clock: ZonedNow };

export function TodayDoseCard({ doseMg, advice, order, clock }: Props) {
  const tone = doseMg === 0 ? 'warning' : 'accent';
  const tabletMg = order?.tabletMg ?? null;
  const tabletCount = formatTabletCount(doseMg, tabletMg);

  return (
    <Card tone={tone}>
      <Column gap="xs">
        <AppText variant="captionStrong" color={tone}>
          {order ? `Today · ${order.drug}` : 'Today'}
        </AppText>
        {doseMg === 0 ? (
          <AppText variant="display">Do not give today</AppText>
        ) : (
          <KeyFigure value={formatAmount(doseMg)} unit="mg" />
        )}
        {tabletCount !== null && tabletMg !== null && (
          <AppText>{`${capitalize(tabletCount)} of ${formatDose(tabletMg, 'mg')}`}</AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {formatAdviceBasis(advice, clock)}
        </AppText>
      </Column>
    </Card>
  );
}
