import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { refuseStoredResult, type MeterState, type NearbyMeter } from '@/models/meter-state';
import { ghsDriver } from '@/services/meter/ghs-driver';
import { startMeterSession, type MeterSession } from '@/services/meter/meter-session';

import { useAllPatients } from './use-all-patients';
import { useCurrentUser } from './use-current-user';
import { useGetNow } from './use-get-now';
import { useServices } from './use-services';

const INITIAL_STATE: MeterState = { kind: 'requestingPermission' };

/** Searches for a meter and reads it, for as long as the screen is focused and has no result. */
export function useMeterSession() {
  const { bluetooth } = useServices();
  const { timeZone } = useCurrentUser();
  const getNow = useGetNow();
  const [state, setState] = useState<MeterState>(INITIAL_STATE);
  const [attemptNumber, setAttemptNumber] = useState(1);
  const sessionRef = useRef<MeterSession>(undefined);
  const isActive = useIsFocused() && state.kind !== 'result';

  // Checked on arrival only: once it is sent, the result is stored for this patient too.
  const patients = useAllPatients();
  const updateState = useEffectEvent((nextState: MeterState) => {
    setState(refuseStoredResult(nextState, patients));
  });

  useEffect(() => {
    if (!isActive) return;
    const session = startMeterSession({
      bluetooth,
      driver: ghsDriver,
      getNow,
      timeZone,
      onStateChange: (nextState) => updateState(nextState),
    });
    sessionRef.current = session;
    // Android reports its permission and pairing prompts as "background", so only a scan ends here.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') session.finishScan();
    });
    return () => {
      subscription.remove();
      session.stop();
    };
  }, [attemptNumber, bluetooth, getNow, isActive, timeZone]);

  return {
    state,
    selectMeter: (meter: NearbyMeter) => sessionRef.current?.selectMeter(meter),
    openSettings: () => void bluetooth.openSettings(),
    restart() {
      setState(INITIAL_STATE);
      setAttemptNumber(attemptNumber + 1);
    },
  };
}
