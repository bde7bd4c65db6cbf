import { getErrorText } from '@/models/error-text';
import { toMilliseconds } from '@/models/time';
import { useUpdateProfileMutation } from '@/store/endpoints/account';
import { selectRenderTime } from '@/store/selectors';
import { dutyOfferDismissed } from '@/store/slices/session';

import { useCurrentUser } from './use-current-user';
import { useAppDispatch, useAppSelector } from './use-store';
import { useToast } from './use-toast';

type Duty = {
  isOnDuty: boolean;
  /** The value that is being saved, or undefined. */
  pendingValue: boolean | undefined;
  setOnDuty(onDuty: boolean): Promise<void>;
};

export function useDuty(): Duty {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { onDuty, onDutyUntil } = useCurrentUser();
  const hasDutyEnded = useAppSelector(
    (state) => onDutyUntil !== null && selectRenderTime(state) >= toMilliseconds(onDutyUntil),
  );
  const [updateProfile, { isLoading, originalArgs }] = useUpdateProfileMutation();

  async function setOnDuty(value: boolean): Promise<void> {
    const { error } = await updateProfile({ onDuty: value });
    if (error) return showToast(getErrorText(error), 'error');
    dispatch(dutyOfferDismissed());
    showToast(value ? 'You are on duty' : 'You are off duty');
  }

  return {
    isOnDuty: onDuty && !hasDutyEnded,
    pendingValue: isLoading ? originalArgs?.onDuty : undefined,
    setOnDuty,
  };
}
