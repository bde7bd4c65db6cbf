import type { MeasurementView, PatientView } from '@/models/patient-view';
import { useListAdviceQuery, useListMeasurementsQuery } from '@/store/endpoints/anticoagulation';

import { useIsOnline } from './use-is-online';

/** The snapshot's six months of measurements, extended online with older ones and earlier advice. */
export function useInrHistory({ id, revision, anticoagulation }: PatientView) {
  const isOnline = useIsOnline();
  const queryArguments = { patientId: id, revision };
  const measurementsQuery = useListMeasurementsQuery(queryArguments, { skip: !isOnline });
  const adviceQuery = useListAdviceQuery(queryArguments, { skip: !isOnline });

  const recentIds = new Set(anticoagulation.measurements.map((measurement) => measurement.id));
  const olderMeasurements = measurementsQuery.data?.filter(({ id }) => !recentIds.has(id)) ?? [];
  const measurements: MeasurementView[] = [...anticoagulation.measurements, ...olderMeasurements];

  function retry() {
    void measurementsQuery.refetch();
    void adviceQuery.refetch();
  }

  function getEarlierAdvice() {
    if (!isOnline) return { kind: 'offline' } as const;
    if (adviceQuery.isError || measurementsQuery.isError) return { kind: 'failed', retry } as const;
    if (!adviceQuery.data) return { kind: 'loading' } as const;
    const advice = adviceQuery.data.filter(({ isCurrent }) => !isCurrent);
    return { kind: 'loaded', advice } as const;
  }

  return { measurements, earlierAdvice: getEarlierAdvice() };
}
