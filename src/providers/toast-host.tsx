import { useEffect, type PropsWithChildren } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { toastDismissed } from '@/store/slices/toast';
import { ToastProvider } from '@/ui/primitives/toast';

const DURATIONS_MS = { success: 3_000, error: 8_000 };

/** Provides the current toast to screens and modals, and dismisses it after its duration. */
export function ToastHost({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(toastDismissed()), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return <ToastProvider toast={toast}>{children}</ToastProvider>;
}
