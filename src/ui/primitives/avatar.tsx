import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/models/patient-identity';
import type { ColorName } from '@/ui/tokens/colors';
import { radius } from '@/ui/tokens/metrics';
import { useTheme } from '@/ui/tokens/theme';

import { AppText } from './app-text';

const diameters = { small: 36, medium: 44, large: 56 };
const variants = { small: 'captionStrong', medium: 'label', large: 'title' } as const;

const fillColors: readonly ColorName[] = [
  'illustrationCream',
  'infoContainer',
  'successContainer',
  'accentContainer',
  'warningContainer',
];

/** The same name always gets the same color. */
function getFillColor(name: string): ColorName {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return fillColors[checksum % fillColors.length] ?? 'accentContainer';
}

export function Avatar({ name, size = 'medium' }: { name: string; size?: keyof typeof diameters }) {
  const { colors } = useTheme();
  const diameter = diameters[size];
  const backgroundColor = colors[getFillColor(name)];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: diameter, height: diameter, backgroundColor }]}
    >
      <AppText variant={variants[size]} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.capsule },
});
