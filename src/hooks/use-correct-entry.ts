import { useRef, useState } from 'react';

import { canCorrect } from '@/models/administration-record';
import type { Administration } from '@/models/api';
import { toSignedEntry, type CorrectionValues } from '@/models/signing-forms';
import { getSigningOptions } from '@/models/signing-options';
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
  const [isAllowed] = useState(canCorrect(administration, user));
  // The screen can still be tapped while it slides away.
  const isSaved = useRef(false);

  const isNewDose = administration.status !== 'given';
  const { isApproved, checkedDose, needsDose } = getSigningOptions(administration, user.id, now);

  async function saveCorrection(values: CorrectionValues): Promise<boolean> {
    const { status } = values;
    if (status === null || isSaved.current) return false;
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
    isSaved.current = await enqueueWrites([{ kind: 'correct', patientId, administrationId, body }]);
    if (isSaved.current) showToast('Entry corrected');
    return isSaved.current;
  }

  return {
    isAllowed,
    needsCheck: isNewDose && administration.highRisk,
    isApproved,
    needsDose,
    saveCorrection,
  };
}
