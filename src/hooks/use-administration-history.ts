import { skipToken } from '@reduxjs/toolkit/query';

import { describeEvent, type HistoryState } from '@/models/administration-history';
import type { AdministrationRecord } from '@/models/administration-record';
import { useListEventsQuery } from '@/store/endpoints/administrations';

import { useIsOnline } from './use-is-online';
import { useZonedNow } from './use-zoned-now';

export function useAdministrationHistory(record: AdministrationRecord): HistoryState {
  const { patient, administration } = record;
  const clock = useZonedNow();
  const isOnline = useIsOnline();
  const hasEvents = administration.version > 1 || administration.reports.length > 0;
  const { data, isError, refetch } = useListEventsQuery(
    hasEvents && isOnline
      ? { administrationId: administration.id, revision: patient.revision }
      : skipToken,
  );

  if (!hasEvents) return { kind: 'ready', entries: [] };
  if (!isOnline) return { kind: 'offline' };
  if (isError) return { kind: 'failed', retry: () => void refetch() };
  if (!data) return { kind: 'loading' };
  const entries = data.map((event) => describeEvent(event, administration.unit, clock));
  return { kind: 'ready', entries };
}
