import type { DoseCounts } from '@/models/listed-doses';
import { describeWorkload } from '@/models/patient-summary';
import type { ZonedNow } from '@/models/time';
import { AppText } from '@/ui/primitives/app-text';
import { Card } from '@/ui/primitives/card';
import { Column, Row } from '@/ui/primitives/flex';
import { Icon } from '@/ui/primitives/icon';
import { ProgressRing } from '@/ui/primitives/progress-ring';
import { useIsNarrow } from '@/ui/primitives/use-is-narrow';
import { useIsTextLarge } from '@/ui/primitives/use-is-text-large';

type Props = { counts: DoseCounts; clock: ZonedNow; onPress: () => void };

export function WorkloadCard({ counts, clock, onPress }: Props) {
  const { title, detail } = describeWorkload(counts, clock);
  const isNarrow = useIsNarrow();
  const isTextLarge = useIsTextLarge();
  return (
    <Card
      tone="accent"
      accessibilityLabel={`${title}, ${detail}, open the round`}
      onPress={onPress}
    >
      <Row gap="md">
        {!isTextLarge && <ProgressRing completed={counts.signed} total={counts.total} />}
        <Column gap="none" isFlexible>
          <AppText variant="title">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {isNarrow ? detail.replace(' · ', '\n') : detail}
          </AppText>
        </Column>
        <Icon name="forward" size={18} color="accent" />
      </Row>
    </Card>
  );
}
