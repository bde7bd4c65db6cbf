import { useCallback } from 'react';

import { isCurrentSession, selectSession } from '@/store/selectors';
import { toastShown, type ToastMessage } from '@/store/slices/toast';

import { useAppSelector, useAppStore } from './use-store';

export function useToast(): (message: string, tone?: ToastMessage['tone']) => void {
  const store = useAppStore();
  const sessionId = useAppSelector((state) => selectSession(state)?.id);
  return useCallback(
    (message, tone = 'success') => {
      // A message can name a patient, and its action can outlast the session.
      if (isCurrentSession(store.getState(), sessionId))
        store.dispatch(toastShown({ message, tone }));
    },
    [store, sessionId],
  );
}
