import { useWindowDimensions } from 'react-native';

const MINIMUM_LARGE_FONT_SCALE = 1.5;

/** True when text is enlarged so far that it needs the full width of a card. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= MINIMUM_LARGE_FONT_SCALE;
}
