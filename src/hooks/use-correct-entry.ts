import { useState } from 'react';

import type { Administration } from '@/models/api';
import { findApproval } from '@/models/double-check';
import { toSignedEntry, type CorrectionValues } from '@/models/signing-forms';
import { toIsoInstant } from '@/models/time';
import { createId } from '@/services/ids';

import { useCurrentUser } from './use-current-user';
import { useEnqueueWrites } from './use-enqueue-writes';
import { useGetNow } from './use-get-now';
import { useNow } from './use-now';
import { useToast } from './use-toast';

export function useCorrectEntry(administration: Administration) {
  const user = useCurrentUser();
  const now = useNow();
  const getNow = useGetNow();
  const enqueueWrites = useEnqueueWrites();
  const showToast = useToast();
  // The correction applies to the entry that the user saw on opening the form.
  const [version] = useState(administration.version);

  const isNewDose = administration.status !== 'given';
  const approval = findApproval(administration, user.id, now);
  const checkedDose = administration.dose === null ? (approval?.dose ?? undefined) : undefined;

  async function saveCorrection(values: CorrectionValues): Promise<boolean> {
    const { status } = values;
    if (status === null) return false;
    const { actedAt, reason, note, dose } = toSignedEntry(values);
    const entries = {
      given: { note, dose: dose ?? checkedDose },
      not_given: { note, reason },
      due: {},
    };
    const body = {
      ...entries[status],
      id: createId(),
      version,
      status,
      actedAt: toIsoInstant(status === 'due' ? getNow() : (actedAt ?? getNow())),
      correctionReason: values.correctionReason.trim(),
    };
    const { patientId, id: administrationId } = administration;
    const isSaved = await enqueueWrites([{ kind: 'correct', patientId, administrationId, body }]);
    if (isSaved) showToast('Entry corrected');
    return isSaved;
  }

  return {
    needsCheck: isNewDose && administration.highRisk,
    isApproved: approval !== undefined,
    needsDose: administration.dose === null && checkedDose === undefined,
    saveCorrection,
  };
}
