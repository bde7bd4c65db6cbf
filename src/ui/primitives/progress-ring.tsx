import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/ui/tokens/theme';

import { AppText } from './app-text';

const SIZE = 60;
const STROKE_WIDTH = 6;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MAXIMUM_FRACTION_TOTAL = 99;

export function ProgressRing({ completed, total }: { completed: number; total: number }) {
  const { colors } = useTheme();
  const progress = total === 0 ? 0 : completed / total;
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH };
  return (
    <View accessible role="img" aria-label={`${completed} of ${total} signed`} style={styles.ring}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...circle} fill={colors.surface} stroke={colors.illustrationLilac} />
        {progress > 0 && (
          <Circle
            {...circle}
            fill="none"
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <AppText variant="captionStrong" allowFontScaling={false} style={styles.label}>
        {total > MAXIMUM_FRACTION_TOTAL
          ? `${Math.floor(progress * 100)}%`
          : `${completed}/${total}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  label: { position: 'absolute' },
});
