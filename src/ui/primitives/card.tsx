import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Tone } from '@/models/badge';
import { getToneColors } from '@/ui/tokens/colors';
import { radius, spacing } from '@/ui/tokens/metrics';
import { createStyles, useTheme } from '@/ui/tokens/theme';

import { Touchable } from './touchable';

type Props = PropsWithChildren<{
  tone?: Tone;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}>;

export function Card({ tone, onPress, accessibilityLabel, style, children }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const fill = tone ? { backgroundColor: getToneColors(colors, tone).background } : styles.raised;
  const cardStyle = [styles.card, fill, style];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  raised: { backgroundColor: colors.surface, ...shadow },
}));
