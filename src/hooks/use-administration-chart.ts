import { useMemo, useState } from 'react';

import { buildAdministrationChart, type ChartStatus } from '@/models/administration-chart';
import { getChartWeek } from '@/models/chart-period';
import { getErrorText } from '@/models/error-text';
import type { PatientView } from '@/models/patient-view';
import { getLocalDate } from '@/models/time';
import { useListAdministrationsQuery } from '@/store/endpoints/chart';

import { useFetchedDoses } from './use-fetched-doses';
import { useIsOnline } from './use-is-online';
import { useListClock } from './use-list-clock';

export function useAdministrationChart(patient: PatientView) {
  const clock = useListClock();
  const isOnline = useIsOnline();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const today = getLocalDate(clock.now, clock.timeZone);
  const week = useMemo(() => getChartWeek(today, weeksAgo), [today, weeksAgo]);

  const { data, error, isFetching, refetch } = useListAdministrationsQuery(
    { patientId: patient.id, from: week.from, to: week.to, revision: patient.revision },
    { skip: !isOnline },
  );
  const weekResult = data?.from === week.from ? data : undefined;
  const fetchedDoses = useFetchedDoses(patient, weekResult?.administrations);
  const chart = useMemo(
    () => buildAdministrationChart(patient, fetchedDoses ?? [], week, clock),
    [patient, fetchedDoses, week, clock],
  );

  function getStatus(): ChartStatus {
    if (fetchedDoses) return { kind: 'ready' };
    if (!isOnline) return { kind: 'offline' };
    if (!error || isFetching) return { kind: 'loading' };
    return { kind: 'failed', message: getErrorText(error), retry: () => void refetch() };
  }

  return {
    chart,
    status: getStatus(),
    week,
    today,
    onPreviousWeek: () => setWeeksAgo(weeksAgo + 1),
    onNextWeek: weeksAgo > 0 ? () => setWeeksAgo(weeksAgo - 1) : undefined,
  };
}
