import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { radius, screenPadding, spacing } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

import { Divider } from './divider';

type Props = PropsWithChildren<{ isFirst: boolean; isLast: boolean; isHighlighted?: boolean }>;

const CARD_OVERFLOW = 2 * radius.card;

/**
 * One row of a `RowGroup` as an item of a virtualized list. Each row draws a taller card and clips
 * it, so that the corners and the shadow join up without falling on the adjacent rows.
 */
export function VirtualRow({ isFirst, isLast, isHighlighted, children }: Props) {
  const styles = useStyles();
  const cardExtent = { top: isFirst ? 0 : -CARD_OVERFLOW, bottom: isLast ? 0 : -CARD_OVERFLOW };
  return (
    <View style={[styles.clip, isLast && styles.lastClip]}>
      <View>
        <View style={[styles.card, styles.surface, cardExtent]} />
        {!isFirst && <Divider />}
        {children}
        {isHighlighted && <View style={[styles.card, styles.outline, cardExtent]} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  clip: { overflow: 'hidden', marginHorizontal: -screenPadding, paddingHorizontal: screenPadding },
  // The padding shows the shadow. The margin reduces it to the usual gap between cards.
  lastClip: { paddingBottom: spacing.xl, marginBottom: spacing.md - spacing.xl },
  card: { position: 'absolute', left: 0, right: 0, borderRadius: radius.card },
  surface: { backgroundColor: colors.surface, ...shadow },
  outline: { borderWidth: 1.5, borderColor: colors.accent, pointerEvents: 'none' },
}));
