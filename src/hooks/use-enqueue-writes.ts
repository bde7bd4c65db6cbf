import { useCallback } from 'react';

import type { WriteDraft } from '@/models/queued-write';
import { enqueueWrites } from '@/store/queue-actions';

import { useAppDispatch } from './use-store';

/** The function resolves to true once the drafts are on disk. On failure it tells the user itself. */
export function useEnqueueWrites(): (drafts: WriteDraft[]) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return useCallback((drafts) => dispatch(enqueueWrites(drafts)), [dispatch]);
}
