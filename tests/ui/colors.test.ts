import { darkColors, lightColors, toneColorNames } from '@/ui/tokens/colors';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs = [
  ...Object.values(toneColorNames).map(({ foreground, background }) => [foreground, background]),
  ['onAccent', 'accent'],
  ['textPrimary', 'surfaceSelected'],
  ['textSecondary', 'background'],
  ['textSecondary', 'accentContainer'],
  ['textSecondary', 'successContainer'],
  ['danger', 'surfaceVariant'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s theme', (_themeName, colors) => {
  test.each(textPairs)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
