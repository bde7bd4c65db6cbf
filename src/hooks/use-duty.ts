import { getErrorText } from '@/models/error-text';
import { toMilliseconds } from '@/models/time';
import { useUpdateProfileMutation } from '@/store/endpoints/account';
import { dutyOfferDismissed } from '@/store/slices/session';

import { useCurrentUser } from './use-current-user';
import { useNow } from './use-now';
import { useAppDispatch } from './use-store';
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
  const now = useNow();
  const { onDuty, onDutyUntil } = useCurrentUser();
  const [updateProfile, { isLoading, originalArgs }] = useUpdateProfileMutation();

  async function setOnDuty(value: boolean): Promise<void> {
    const { error } = await updateProfile({ onDuty: value });
    if (error) return showToast(getErrorText(error), 'error');
    dispatch(dutyOfferDismissed());
    showToast(value ? 'You are on duty' : 'You are off duty');
  }

  return {
    isOnDuty: onDuty && (onDutyUntil === null || now < toMilliseconds(onDutyUntil)),
    pendingValue: isLoading ? originalArgs?.onDuty : undefined,
    setOnDuty,
  };
}
