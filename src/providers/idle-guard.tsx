import { useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { useSessionStatus } from '@/hooks/use-session-status';
import { useAppDispatch } from '@/hooks/use-store';
import { recordInput } from '@/store/idle-timeout';
import { IdleWarning } from '@/ui/account/idle-warning';
import { PrivacyCover } from '@/ui/account/privacy-cover';
import { InputActivityContext, ScreenOverlayContext } from '@/ui/primitives/input-activity';

import { useIdleTimer } from './use-idle-timer';

function useIsAppActive(): boolean {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsActive(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isActive;
}

/** Records every touch and keystroke below it, and covers the screens while nobody uses them. */
export function IdleGuard({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const reportInput = useCallback(() => void dispatch(recordInput()), [dispatch]);
  const warningSeconds = useIdleTimer();
  const isAppActive = useIsAppActive();
  const isSignedIn = useSessionStatus() === 'signedIn';

  // The capture phase reaches this view for every touch, also from a modal, without claiming it.
  function observeTouch(): boolean {
    reportInput();
    return false;
  }

  function renderOverlay() {
    if (isSignedIn && !isAppActive) return <PrivacyCover />;
    if (warningSeconds === null) return null;
    return <IdleWarning remainingSeconds={warningSeconds} onContinue={reportInput} />;
  }

  const overlay = renderOverlay();
  return (
    <InputActivityContext value={reportInput}>
      <ScreenOverlayContext value={overlay}>
        <View testID="app-root" style={styles.root} onStartShouldSetResponderCapture={observeTouch}>
          {children}
          {overlay}
        </View>
      </ScreenOverlayContext>
    </InputActivityContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
