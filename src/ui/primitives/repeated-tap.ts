import type { GestureResponderEvent } from 'react-native';

import { controlSize } from '@/ui/tokens/metrics';

const REPEAT_INTERVAL_MS = 1_000;
const REPEAT_RADIUS = controlSize.small / 2;

let previousTap = { x: 0, y: 0, time: -Infinity };

/** Records a tap. `isRepeated` is true if any control was just tapped at the same position. */
export function recordTap(event: GestureResponderEvent | undefined): { isRepeated: boolean } {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A press through a keyboard or a screen reader has no position.
  if (!x || !y) return { isRepeated: false };

  const time = performance.now();
  const isRecent = time - previousTap.time < REPEAT_INTERVAL_MS;
  const isNear = Math.hypot(x - previousTap.x, y - previousTap.y) < REPEAT_RADIUS;
  previousTap = { x, y, time };
  return { isRepeated: isRecent && isNear };
}
