import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { radius, screenPadding } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

import { Divider } from './divider';

type Props = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

const CARD_OVERFLOW = 2 * radius.card;

/**
 * One row of a `RowGroup` as an item of a virtualized list. Each row draws a taller card and clips
 * it, so that the corners and the shadow join up without falling on the adjacent rows.
 */
export function VirtualRow({ isFirst, isLast, children }: Props) {
  const styles = useStyles();
  const cardExtent = { top: isFirst ? 0 : -CARD_OVERFLOW, bottom: isLast ? 0 : -CARD_OVERFLOW };
  return (
    <View style={[styles.clip, isLast && styles.lastClip]}>
      <View>
        <View style={[styles.card, cardExtent]} />
        {!isFirst && <Divider />}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  clip: { overflow: 'hidden', marginHorizontal: -screenPadding, paddingHorizontal: screenPadding },
  lastClip: { paddingBottom: screenPadding },
  card: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadow,
  },
}));
