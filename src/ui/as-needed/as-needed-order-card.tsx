import type { AsNeededOrder } from '@/models/as-needed';
import type { Badge } from '@/models/badge';
import { capitalize } from '@/models/dose-format';
import { describeSchedule } from '@/models/order-summary';
import { DosageFormTile } from '@/ui/dose/dosage-form-tile';
import { DrugName } from '@/ui/dose/drug-name';
import { AppText } from '@/ui/primitives/app-text';
import { Banner } from '@/ui/primitives/banner';
import { Card } from '@/ui/primitives/card';
import { ChipList } from '@/ui/primitives/chip-list';
import { Column, Row } from '@/ui/primitives/flex';
import { useIsNarrow } from '@/ui/primitives/use-is-narrow';
import { useIsTextLarge } from '@/ui/primitives/use-is-text-large';

type Props = { order: AsNeededOrder; title: string; dose: string; note: string; badges: Badge[] };

export function AsNeededOrderCard({ order, title, dose, note, badges }: Props) {
  const isNarrow = useIsNarrow();
  const isTextLarge = useIsTextLarge();
  return (
    <Card>
      <Row gap="md">
        {!isTextLarge && <DosageFormTile medication={order} size={isNarrow ? 'medium' : 'large'} />}
        <Column gap="xs" isFlexible>
          <DrugName role="heading" variant="title" name={title} />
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
