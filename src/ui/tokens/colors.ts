import type { Tone } from '@/models/badge';

export const lightColors = {
  background: '#FFF9F5',
  surface: '#FFFFFF',
  surfaceVariant: '#F4F0EC',
  surfaceSelected: '#FFFFFF',
  divider: '#E9E3DE',
  outline: '#8E8796',
  scrim: '#0E0B14',
  textPrimary: '#26222E',
  textSecondary: '#625C6B',
  accent: '#52409A',
  accentContainer: '#ECE8FA',
  onAccent: '#FFFFFF',
  success: '#1F6B47',
  successContainer: '#E2F3E9',
  warning: '#84490D',
  warningContainer: '#FBEBD3',
  danger: '#B0262B',
  dangerContainer: '#FCE4E2',
  onDanger: '#FFFFFF',
  info: '#1D5C8A',
  infoContainer: '#E1EFF9',
  illustrationCream: '#FCE6D8',
  illustrationPeach: '#F3B99A',
  illustrationLilac: '#CFC6F2',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#17141D',
  surface: '#231F2C',
  surfaceVariant: '#2F2A3A',
  surfaceSelected: '#494259',
  divider: '#353040',
  outline: '#847C94',
  scrim: '#000000',
  textPrimary: '#F4F0F8',
  textSecondary: '#B8B0C6',
  accent: '#BBAEFF',
  accentContainer: '#322A55',
  onAccent: '#1D1540',
  success: '#86D9AB',
  successContainer: '#17352A',
  warning: '#F3C078',
  warningContainer: '#3D2C12',
  danger: '#FF9E99',
  dangerContainer: '#481F22',
  onDanger: '#3A0B0E',
  info: '#8EC9F2',
  infoContainer: '#16324A',
  illustrationCream: '#43302A',
  illustrationPeach: '#B9805F',
  illustrationLilac: '#5B4E98',
};

export const toneColorNames: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
  accent: { foreground: 'accent', background: 'accentContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  critical: { foreground: 'onDanger', background: 'danger' },
  info: { foreground: 'info', background: 'infoContainer' },
};

export function getToneColors(colors: Colors, tone: Tone) {
  const { foreground, background } = toneColorNames[tone];
  return { foreground: colors[foreground], background: colors[background] };
}
