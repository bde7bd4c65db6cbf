import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { type DosageFormSource, getDosageForm } from '@/models/dosage-form';
import { dosageFormShapes } from '@/ui/illustrations/dosage-form-shapes';
import { getOutlineProps, useArtworkPalette } from '@/ui/illustrations/palette';
import { radius } from '@/ui/tokens/metrics';
import { useTheme } from '@/ui/tokens/theme';

const tileSizes = {
  medium: { width: 44, height: 44, borderRadius: radius.tile },
  large: { width: 64, height: 64, borderRadius: radius.field },
};

type Props = { medication: DosageFormSource; size?: keyof typeof tileSizes; isOnTint?: boolean };

export function DosageFormTile({ medication, size = 'medium', isOnTint }: Props) {
  const { colors } = useTheme();
  const palette = useArtworkPalette();
  const Shape = dosageFormShapes[getDosageForm(medication)];
  const artworkSize = tileSizes[size].width * 0.7;
  const backgroundColor = isOnTint ? colors.surface : colors.surfaceVariant;
  return (
    <View aria-hidden style={[styles.tile, tileSizes[size], { backgroundColor }]}>
      <Svg width={artworkSize} height={artworkSize} viewBox="0 0 32 32">
        <G {...getOutlineProps(palette, 1.7)}>
          <Shape {...palette} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
