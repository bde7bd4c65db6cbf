import { describeQueueEntry, type QueueItem } from '@/models/queue-text';
import { acknowledgeEntry } from '@/store/queue-actions';

import { useAllPatients } from './use-all-patients';
import { useAppDispatch, useAppSelector } from './use-store';
import { useZonedNow } from './use-zoned-now';

type QueueItems = {
  items: QueueItem[];
  unreadableEntryIds: string[];
  acknowledge(entryId: string): Promise<void>;
};

export function useQueueItems(): QueueItems {
  const dispatch = useAppDispatch();
  const clock = useZonedNow();
  const patients = useAllPatients();
  const { entries, unreadableEntryIds } = useAppSelector((state) => state.queue);
  return {
    items: entries.map((entry) => {
      const patient = patients.find(({ id }) => id === entry.draft.patientId);
      return describeQueueEntry(entry, patient, clock);
    }),
    unreadableEntryIds,
    acknowledge: (entryId) => dispatch(acknowledgeEntry(entryId)),
  };
}
