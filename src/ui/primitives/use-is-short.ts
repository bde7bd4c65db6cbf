import { useWindowDimensions } from 'react-native';

const MINIMUM_REGULAR_HEIGHT = 700;

/** True on a small phone or with enlarged text, where artwork would push a message out of view. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MINIMUM_REGULAR_HEIGHT;
}
