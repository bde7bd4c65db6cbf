import { useRef, useState } from 'react';

import type { AdministrationActions, SigningModal } from '@/models/administration-actions';
import type { AdministrationRecord } from '@/models/administration-record';
import type { SignedEntry } from '@/models/signing-forms';
import { getSigningOptions } from '@/models/signing-options';
import {
  OUTDATED_WARNING,
  getChangeWarnings,
  getGivenWarnings,
  mergeConfirmationFlags,
} from '@/models/signing-warnings';
import { toIsoInstant } from '@/models/time';
import { createId } from '@/services/ids';

import { useCurrentUser } from './use-current-user';
import { useEnqueueWrites } from './use-enqueue-writes';
import { useGetNow } from './use-get-now';
import { useSignDose } from './use-sign-dose';
import { useZonedNow } from './use-zoned-now';

export function useAdministrationActions(
  { patient, administration }: AdministrationRecord,
  onSigned: () => void,
): AdministrationActions {
  const user = useCurrentUser();
  const clock = useZonedNow();
  const getNow = useGetNow();
  const enqueueWrites = useEnqueueWrites();
  const { signGiven, signNotGiven, postpone, reportGiven } = useSignDose();
  // A form saves against the dose as it was on opening. If the dose changes meanwhile, the server
  // then reports the conflict, and nobody signs for a dose that they have not seen.
  const [opened, setOpened] = useState({ modal: null as SigningModal | null, administration });
  const [firstShown] = useState(administration);
  const isSigned = useRef(false);

  const options = getSigningOptions(administration, user.id, clock.now);
  const notGivenWarnings = administration.isOutdated ? [OUTDATED_WARNING] : [];
  const getWarnings = (actedAt: number | null) => [
    ...getChangeWarnings(firstShown, administration),
    ...getGivenWarnings(patient, administration, actedAt ?? clock.now, clock),
  ];
  const showModal = (modal: SigningModal) => setOpened({ modal, administration });
  const closeModal = () => setOpened((current) => ({ ...current, modal: null }));

  async function finishSigning(saving: Promise<boolean>) {
    if (!(await saving)) return;
    isSigned.current = true;
    closeModal();
  }

  async function startGiven() {
    const now = getNow();
    const { canGive, needsNote } = getSigningOptions(administration, user.id, now);
    if (!canGive) return;
    if (needsNote) return showModal('given');
    if (getWarnings(now).length > 0) return showModal('confirmGiven');
    if (await signGiven(administration)) onSigned();
  }

  function saveGiven(entry: SignedEntry) {
    const flags = mergeConfirmationFlags(getWarnings(entry.actedAt ?? null));
    const dose = entry.dose ?? options.checkedDose;
    return finishSigning(signGiven(opened.administration, { ...entry, ...flags, dose }));
  }

  function saveNotGiven(entry: SignedEntry) {
    const flags = mergeConfirmationFlags(notGivenWarnings);
    return finishSigning(signNotGiven([opened.administration], { ...entry, ...flags }));
  }

  async function saveEffect(effect: string) {
    const body = { id: createId(), effect, notedAt: toIsoInstant(getNow()) };
    const { patientId, id: administrationId } = administration;
    if (await enqueueWrites([{ kind: 'noteEffect', patientId, administrationId, body }])) {
      closeModal();
    }
  }

  return {
    options,
    openModal: opened.modal,
    showModal,
    closeModal,
    // iOS can't remove a screen while it still presents a modal.
    onModalHidden: () => isSigned.current && onSigned(),
    getGivenWarnings: getWarnings,
    notGivenWarnings,
    startGiven,
    saveGiven,
    saveNotGiven,
    savePostponement: (minutes) => finishSigning(postpone([opened.administration], minutes)),
    saveReport: (entry) => finishSigning(reportGiven(opened.administration, entry)),
    saveEffect,
  };
}
