import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/models/badge';
import { toneColorNames } from '@/ui/tokens/colors';
import { radius } from '@/ui/tokens/metrics';
import { useTheme } from '@/ui/tokens/theme';

import { Icon, type IconName } from './icon';

export function IconTile({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }) {
  const { colors } = useTheme();
  const { foreground, background } = toneColorNames[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
