import { useState } from 'react';

import { canRetractMeasurement } from '@/models/anticoagulation';
import { getErrorText } from '@/models/error-text';
import type { MeasurementView } from '@/models/patient-view';
import { useRetractMeasurementMutation } from '@/store/endpoints/anticoagulation';

import { useCurrentUser } from './use-current-user';
import { useIsOnline } from './use-is-online';

/** The details of one of `measurements`, with its retraction. `sheet` is null until one is opened. */
export function useMeasurementSheet(measurements: MeasurementView[]) {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const [selectedId, setSelectedId] = useState<string>();
  const [isVisible, setIsVisible] = useState(false);
  const [retractMeasurement, { isLoading, error, reset }] = useRetractMeasurementMutation();
  const measurement = measurements.find(({ id }) => id === selectedId);

  function openSheet(measurementId: string) {
    reset();
    setSelectedId(measurementId);
    setIsVisible(true);
  }

  if (!measurement) return { openSheet, sheet: null };
  const retraction = {
    isAllowed: canRetractMeasurement(measurement, user),
    isAvailable: isOnline && !measurement.isUnsent,
    isLoading,
    errorText: error ? getErrorText(error) : null,
    retract: () => void retractMeasurement(measurement.id),
  };
  return {
    openSheet,
    sheet: { measurement, retraction, isVisible, onClose: () => setIsVisible(false) },
  };
}
