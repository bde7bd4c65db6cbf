import type { DoseCounts } from '@/models/listed-doses';
import { getOutcomeBadge } from '@/models/rounds';
import { AppText } from '@/ui/primitives/app-text';
import { Card } from '@/ui/primitives/card';
import { Chip } from '@/ui/primitives/chip';
import { Column, Row } from '@/ui/primitives/flex';
import { Icon } from '@/ui/primitives/icon';

type Props = {
  title: string;
  detail?: string;
  counts: DoseCounts;
  isExpanded?: boolean;
  onPress: () => void;
};

/** One line that stands for a group of doses and shows or hides them. */
export function RoundSummaryCard({ title, detail, counts, isExpanded, onPress }: Props) {
  const outcome = getOutcomeBadge(counts);
  const hint = isExpanded ? 'Hide doses' : 'Show doses';
  return (
    <Card
      tone={outcome.tone === 'success' ? 'success' : undefined}
      accessibilityLabel={[title, detail, outcome.label, hint].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Column gap="none">
        <Row>
          <Row justify="space-between" isFlexible isWrapping>
            <AppText variant="headline">{title}</AppText>
            <Chip {...outcome} />
          </Row>
          <Icon name={isExpanded ? 'collapse' : 'expand'} size={18} color="textSecondary" />
        </Row>
        {!!detail && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </Column>
    </Card>
  );
}
