import { dutyOfferDismissed } from '@/store/slices/session';

import { useDuty } from './use-duty';
import { useIsOnline } from './use-is-online';
import { useAppDispatch, useAppSelector } from './use-store';

type DutyOffer = { isSaving: boolean; onAccept(): Promise<void>; onDismiss(): void };

/** The props of `DutyOffer`, or null once the user is on duty or has declined in this session. */
export function useDutyOffer(): DutyOffer | null {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isDismissed = useAppSelector((state) => state.session.current?.isDutyOfferDismissed);
  const { isOnDuty, pendingValue, setOnDuty } = useDuty();
  if (isOnDuty || isDismissed || !isOnline) return null;
  return {
    isSaving: pendingValue !== undefined,
    onAccept: () => setOnDuty(true),
    onDismiss: () => dispatch(dutyOfferDismissed()),
  };
}
