import { useCallback } from 'react';

import { selectSession } from '@/store/selectors';
import { toastShown, type ToastMessage } from '@/store/slices/toast';

import { useAppStore } from './use-store';

export function useToast(): (message: string, tone?: ToastMessage['tone']) => void {
  const store = useAppStore();
  return useCallback(
    (message, tone = 'success') => {
      // A message can name a patient, and its action can finish after sign-out.
      if (selectSession(store.getState())) store.dispatch(toastShown({ message, tone }));
    },
    [store],
  );
}
