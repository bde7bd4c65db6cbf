import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

import type { DayWindow } from '@/models/listed-doses';
import { getUrgencies, sortByUrgency } from '@/models/patient-urgency';
import type { PatientView } from '@/models/patient-view';

import { useSync } from './use-sync';

/**
 * Sorts by urgency when the screen gains focus, loads or is refreshed. In between the order is
 * fixed, because a row that moves just before a tap opens the wrong patient.
 */
export function useUrgencySort(
  patients: PatientView[],
  day: DayWindow,
  isRefreshing: boolean,
): PatientView[] {
  const isFocused = useIsFocused();
  const { isLoaded } = useSync();
  const key = [isFocused, isLoaded, isRefreshing, ...patients.map(({ id }) => id)].join();
  const [order, setOrder] = useState(() => ({ key, urgencies: getUrgencies(patients, day) }));
  if (order.key !== key) setOrder({ key, urgencies: getUrgencies(patients, day) });

  return useMemo(() => sortByUrgency(patients, order.urgencies), [patients, order.urgencies]);
}
