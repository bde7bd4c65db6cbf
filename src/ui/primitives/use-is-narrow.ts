import { useWindowDimensions } from 'react-native';

const MINIMUM_REGULAR_WIDTH = 350;

/** True on a small phone or with enlarged text, where a row stacks what it would put side by side. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MINIMUM_REGULAR_WIDTH;
}
