import { getErrorText } from '@/models/error-text';
import { useUpdateProfileMutation } from '@/store/endpoints/account';
import { selectIsOnDuty } from '@/store/selectors';
import { dutyOfferDismissed } from '@/store/slices/session';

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
  const isOnDuty = useAppSelector(selectIsOnDuty);
  const [updateProfile, { isLoading, originalArgs }] = useUpdateProfileMutation();

  async function setOnDuty(value: boolean): Promise<void> {
    const { error } = await updateProfile({ onDuty: value });
    if (error) return showToast(getErrorText(error), 'error');
    dispatch(dutyOfferDismissed());
    showToast(value ? 'You are on duty' : 'You are off duty');
  }

  return {
    isOnDuty,
    pendingValue: isLoading ? originalArgs?.onDuty : undefined,
    setOnDuty,
  };
}
