import isEqual from 'react-fast-compare';

import { isSameMinute, type ZonedNow } from '@/models/time';

/**
 * The comparison for a `memo` list item: it renders again when its own data or the minute changes,
 * and not when another item's change advances `clock`. Callbacks must keep their identity.
 */
export function areListItemPropsEqual<Props extends { clock: ZonedNow }>(
  { clock: previousClock, ...previousProps }: Props,
  { clock: nextClock, ...nextProps }: Props,
): boolean {
  return isSameMinute(previousClock, nextClock) && isEqual(previousProps, nextProps);
}
