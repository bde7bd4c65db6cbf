import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { toastDismissed } from '@/store/slices/toast';
import { Toast } from '@/ui/primitives/toast';

const DURATIONS_MS = { success: 3_000, error: 8_000 };

export function ToastHost() {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(toastDismissed()), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return (
    toast && <Toast message={toast.message} tone={toast.tone === 'error' ? 'danger' : 'success'} />
  );
}
