import { use, useEffect, type PropsWithChildren } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { toastDismissed } from '@/store/slices/toast';
import { ScreenOverlayContext } from '@/ui/primitives/input-activity';
import { Toast } from '@/ui/primitives/toast';

const DURATIONS_MS = { success: 3_000, error: 8_000 };

/** Shows the current toast. An error shows above an open modal too, since a failed sheet stays open. */
export function ToastHost({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast);
  const screenOverlay = use(ScreenOverlayContext);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(toastDismissed()), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  const toastView = toast && <Toast {...toast} />;
  const modalOverlay =
    toast?.tone === 'error' ? (
      <>
        {toastView}
        {screenOverlay}
      </>
    ) : (
      screenOverlay
    );

  return (
    <ScreenOverlayContext value={modalOverlay}>
      {children}
      {toastView}
    </ScreenOverlayContext>
  );
}
