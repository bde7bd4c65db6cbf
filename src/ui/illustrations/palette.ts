import { useTheme } from '@/ui/tokens/theme';

export function useArtworkPalette() {
  const { colors } = useTheme();
  return {
    ink: colors.accent,
    onInk: colors.onAccent,
    paper: colors.surface,
    backdrop: colors.accentContainer,
    cream: colors.illustrationCream,
    peach: colors.illustrationPeach,
    lilac: colors.illustrationLilac,
    mint: colors.successContainer,
    alarm: colors.danger,
    onAlarm: colors.onDanger,
    alarmBackdrop: colors.dangerContainer,
  };
}

export type ArtworkPalette = ReturnType<typeof useArtworkPalette>;

/** The outline that every shape inherits unless it sets `stroke="none"`. */
export function getOutlineProps(palette: ArtworkPalette, strokeWidth: number) {
  return {
    fill: 'none',
    stroke: palette.ink,
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
}
