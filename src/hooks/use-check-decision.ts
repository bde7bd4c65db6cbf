import { useState } from 'react';

import type { InboxCheck } from '@/models/check-inbox';
import { getErrorText } from '@/models/error-text';
import { useDecideDoubleCheckMutation } from '@/store/endpoints/double-checks';

import { useToast } from './use-toast';

export function useCheckDecision() {
  const showToast = useToast();
  const [decideCheck, decision] = useDecideDoubleCheckMutation();
  // The item outlives `isVisible`, so that the sheet keeps its text while it closes.
  const [rejection, setRejection] = useState<{ item: InboxCheck; isVisible: boolean }>();
  const closeRejection = () =>
    setRejection((current) => current && { ...current, isVisible: false });

  async function approve({ check }: InboxCheck) {
    const { error } = await decideCheck({ id: check.id, decision: 'approved' });
    if (error) showToast(getErrorText(error), 'error');
    else showToast(`Approved for ${check.requestedByName}`);
  }

  function openRejection(item: InboxCheck) {
    decision.reset();
    setRejection({ item, isVisible: true });
  }

  async function reject(note: string) {
    if (!rejection) return;
    const { check } = rejection.item;
    const { error } = await decideCheck({ id: check.id, decision: 'rejected', note });
    if (error) return;
    closeRejection();
    showToast(`Rejection sent to ${check.requestedByName}`);
  }

  return {
    decidingCheckId: decision.isLoading ? decision.originalArgs?.id : undefined,
    errorText: decision.isError ? getErrorText(decision.error) : undefined,
    rejection,
    approve,
    openRejection,
    closeRejection,
    reject,
  };
}
