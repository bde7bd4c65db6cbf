import { StyleSheet } from 'react-native';

import { formatProgress, type Round } from '@/models/rounds';
import { AppText } from '@/ui/primitives/app-text';
import { Row } from '@/ui/primitives/flex';
import { Icon } from '@/ui/primitives/icon';
import { SectionHeading } from '@/ui/primitives/section-heading';
import { Touchable } from '@/ui/primitives/touchable';
import { controlSize, spacing } from '@/ui/tokens/metrics';

type Props = { round: Round; onCollapse?: () => void };

export function RoundHeading({ round: { title, counts, isHighlighted }, onCollapse }: Props) {
  const progress = formatProgress(counts);
  if (!onCollapse) {
    return <SectionHeading title={title} detail={progress} isAccented={isHighlighted} />;
  }
  return (
    <Touchable
      aria-label={[title, progress, 'Hide doses'].filter(Boolean).join(', ')}
      onPress={onCollapse}
      style={styles.heading}
    >
      <AppText variant="headline" color={isHighlighted ? 'accent' : 'textPrimary'}>
        {title}
      </AppText>
      <Row gap="xs">
        <AppText variant="caption" color="textSecondary">
          {progress}
        </AppText>
        <Icon name="collapse" size={16} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: controlSize.small,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
