import type { AsNeededOrder } from '@/models/as-needed';
import type { Badge } from '@/models/badge';
import { capitalize } from '@/models/dose-format';
import { describeSchedule } from '@/models/order-summary';
import { DosageFormTile } from '@/ui/dose/dosage-form-tile';
import { AppText } from '@/ui/primitives/app-text';
import { Banner } from '@/ui/primitives/banner';
import { Card } from '@/ui/primitives/card';
import { ChipList } from '@/ui/primitives/chip-list';
import { Column, Row } from '@/ui/primitives/flex';

type Props = { order: AsNeededOrder; title: string; dose: string; note: string; badges: Badge[] };

export function AsNeededOrderCard({ order, title, dose, note, badges }: Props) {
  return (
    <Card>
      <Row gap="md">
        <DosageFormTile medication={order} size="large" />
        <Column gap="xs" isFlexible>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <ChipList badges={badges} />
        </Column>
      </Row>
      <Column gap="xs">
        <AppText variant="display">{dose}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`${capitalize(order.route)} · ${describeSchedule(order)}`}
        </AppText>
        <AppText variant="captionStrong">{note}</AppText>
      </Column>
      {!!order.instructions && (
        <Banner
          tone="neutral"
          icon="instructions"
          title="Pharmacy instructions"
          message={order.instructions}
        />
      )}
    </Card>
  );
}
