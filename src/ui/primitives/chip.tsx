import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/models/badge';
import { toneColorNames } from '@/ui/tokens/colors';
import { radius, spacing } from '@/ui/tokens/metrics';
import { useTheme } from '@/ui/tokens/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

type Props = { label: string; tone: Tone; icon?: IconName };

export function Chip({ label, tone, icon }: Props) {
  const { colors } = useTheme();
  const { foreground, background } = toneColorNames[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    // Not a capsule, whose corners would cut into a label that wraps.
    borderRadius: radius.field,
  },
});
