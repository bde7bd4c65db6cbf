import * as Haptics from 'expo-haptics';
import { useMemo } from 'react';

import { getCurrentStatus } from '@/models/administration-status';
import type { Administration, Schemas } from '@/models/api';
import { formatCount } from '@/models/dose-format';
import type { WriteDraft } from '@/models/queued-write';
import type { SignedEntry } from '@/models/signing-forms';
import type { ConfirmationFlags } from '@/models/signing-warnings';
import { toIsoInstant } from '@/models/time';
import { createId } from '@/services/ids';
import { selectPatient } from '@/store/patient-selectors';

import { useEnqueueWrites } from './use-enqueue-writes';
import { useGetNow } from './use-get-now';
import { useAppStore } from './use-store';
import { useToast } from './use-toast';

type Entry = SignedEntry & ConfirmationFlags & { postponeMinutes?: number };

const ACTION_RESULTS: Record<Schemas['Action'], string> = {
  given: 'signed as given',
  not_given: 'signed as not given',
  postpone: 'postponed',
  report_given: 'reported to your team',
};

const BECAME_MISSED_TEXT = 'Not saved: this has just become a late entry, which needs a note.';

/** Each function resolves to true once its writes are stored on the phone. */
export function useSignDose() {
  const enqueueWrites = useEnqueueWrites();
  const getNow = useGetNow();
  const showToast = useToast();
  const store = useAppStore();

  return useMemo(() => {
    // The second tap of a double tap arrives while the first write is still being stored.
    const savingIds = new Set<string>();

    async function saveAction(doses: Administration[], action: Schemas['Action'], entry: Entry) {
      const [firstDose] = doses;
      if (!firstDose || doses.some(({ id }) => savingIds.has(id))) return false;

      const actedAt = entry.actedAt ?? getNow();
      const isSignature = action === 'given' || action === 'not_given';
      const isLate = doses.some((dose) => getCurrentStatus(dose, actedAt) === 'missed');
      if (isSignature && isLate && !entry.note) {
        showToast(BECAME_MISSED_TEXT, 'error');
        return false;
      }

      const drafts = doses.map(({ id, patientId, version }): WriteDraft => ({
        kind: 'act',
        patientId,
        administrationId: id,
        body: { ...entry, id: createId(), version, action, actedAt: toIsoInstant(actedAt) },
      }));
      doses.forEach(({ id }) => savingIds.add(id));
      const isSaved = await enqueueWrites(drafts);
      doses.forEach(({ id }) => savingIds.delete(id));

      if (isSaved) {
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
        const subject = doses.length === 1 ? firstDose.drug : formatCount(doses.length, 'dose');
        // The toast is still visible when the nurse has moved on to the next patient.
        const patient = selectPatient(store.getState(), firstDose.patientId);
        showToast(
          [patient?.name, `${subject} ${ACTION_RESULTS[action]}`].filter(Boolean).join(': '),
        );
      }
      return isSaved;
    }

    return {
      signGiven: (dose: Administration, entry: Entry = {}) => saveAction([dose], 'given', entry),
      reportGiven: (dose: Administration, entry: Entry) =>
        saveAction([dose], 'report_given', entry),
      signNotGiven: (doses: Administration[], entry: Entry) =>
        saveAction(doses, 'not_given', entry),
      postpone: (doses: Administration[], postponeMinutes: number) =>
        saveAction(doses, 'postpone', { postponeMinutes }),
    };
  }, [enqueueWrites, getNow, showToast, store]);
}
