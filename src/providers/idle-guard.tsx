import { useCallback, useEffect, type PropsWithChildren } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { getWarningSeconds } from '@/models/idle-timer';
import { checkSession, recordInput, resumeSession, suspendSession } from '@/store/idle-timeout';
import { selectSession } from '@/store/selectors';
import { IdleWarning } from '@/ui/account/idle-warning';
import { IdleWarningContext, InputActivityContext } from '@/ui/primitives/input-activity';

const CHECK_INTERVAL_MS = 5_000;
const COUNTDOWN_INTERVAL_MS = 1_000;

/** Records every touch and keystroke below it, and runs the idle timer and its warning. */
export function IdleGuard({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const reportInput = useCallback(() => void dispatch(recordInput()), [dispatch]);
  const warningSeconds = useAppSelector((state) => {
    const session = selectSession(state);
    return session && getWarningSeconds(session.idleTimer);
  });
  const isWarning = warningSeconds !== null;

  useEffect(() => {
    if (isWarning) Keyboard.dismiss();
    const intervalMs = isWarning ? COUNTDOWN_INTERVAL_MS : CHECK_INTERVAL_MS;
    const timer = setInterval(() => void dispatch(checkSession()), intervalMs);
    return () => clearInterval(timer);
  }, [dispatch, isWarning]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      void dispatch(appState === 'active' ? resumeSession() : suspendSession());
    });
    return () => subscription.remove();
  }, [dispatch]);

  // The capture phase reaches this view for every touch, also from a modal, without claiming it.
  function observeTouch(): boolean {
    reportInput();
    return false;
  }

  const warning = isWarning && (
    <IdleWarning remainingSeconds={warningSeconds} onContinue={reportInput} />
  );
  return (
    <InputActivityContext value={reportInput}>
      <IdleWarningContext value={warning}>
        <View testID="app-root" style={styles.root} onStartShouldSetResponderCapture={observeTouch}>
          {children}
          {warning}
        </View>
      </IdleWarningContext>
    </InputActivityContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
