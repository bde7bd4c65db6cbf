import { View } from 'react-native';

import type { ChartCell } from '@/models/chart-cell';
import { AppText } from '@/ui/primitives/app-text';
import { Icon } from '@/ui/primitives/icon';
import { Touchable } from '@/ui/primitives/touchable';
import { toneColorNames } from '@/ui/tokens/colors';
import { controlSize } from '@/ui/tokens/metrics';
import { createStyles, useTheme } from '@/ui/tokens/theme';

type Props = { cell: ChartCell | null; onOpen: (administrationId: string) => void };

export function GridCell({ cell, onOpen }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (!cell) {
    return (
      <View style={styles.cell}>
        <View style={[styles.tile, styles.emptyTile]} />
      </View>
    );
  }

  const { foreground, background } = toneColorNames[cell.badge.tone];
  return (
    <Touchable
      aria-label={cell.accessibilityLabel}
      onPress={() => onOpen(cell.administrationId)}
      style={styles.cell}
    >
      <View style={[styles.tile, { backgroundColor: colors[background] }]}>
        {cell.badge.icon && <Icon name={cell.badge.icon} color={foreground} />}
      </View>
      {cell.captions.map((caption) => (
        <AppText key={caption} variant="caption" align="center" maxFontSizeMultiplier={1.15}>
          {caption}
        </AppText>
      ))}
    </Touchable>
  );
}

const TILE_SIZE = 32;

const useStyles = createStyles(({ colors }) => ({
  cell: { flex: 1, alignItems: 'center', paddingVertical: (controlSize.small - TILE_SIZE) / 2 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  emptyTile: { borderWidth: 1, borderColor: colors.divider },
}));
