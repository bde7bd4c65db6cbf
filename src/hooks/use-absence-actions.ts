import { useState } from 'react';

import type { AbsenceEntry } from '@/models/absence-forms';
import type { Absence } from '@/models/api';
import { getErrorText } from '@/models/error-text';
import { toIsoInstant } from '@/models/time';
import { createId } from '@/services/ids';
import { useCreateAbsenceMutation, useEndAbsenceMutation } from '@/store/endpoints/absences';

import { useIsOnline } from './use-is-online';
import { useToast } from './use-toast';

type AbsenceModal = 'add' | 'return' | 'withdraw';

export function useAbsenceActions(patientId: string) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [createAbsence, creation] = useCreateAbsenceMutation();
  const [endAbsence, ending] = useEndAbsenceMutation();
  const [openModal, setOpenModal] = useState<AbsenceModal | null>(null);
  // Outlives `openModal`, so that a modal keeps its content while it closes.
  const [selectedAbsence, setSelectedAbsence] = useState<Absence>();
  const [errorText, setErrorText] = useState<string>();

  function showModal(modal: AbsenceModal, absence?: Absence) {
    setErrorText(undefined);
    setSelectedAbsence(absence);
    setOpenModal(modal);
  }

  async function finishSaving(request: Promise<{ error?: unknown }>, successText: string) {
    setErrorText(undefined);
    const { error } = await request;
    if (error) return setErrorText(getErrorText(error));
    setOpenModal(null);
    showToast(successText);
  }

  return {
    selectedAbsence,
    showModal,
    getModalProps: (modal: AbsenceModal) => ({
      isVisible: openModal === modal,
      submission: { isOnline, isLoading: creation.isLoading || ending.isLoading, errorText },
      onClose: () => setOpenModal(null),
    }),
    saveAbsence: (entry: AbsenceEntry) =>
      finishSaving(createAbsence({ ...entry, id: createId(), patientId }), 'Absence saved'),
    saveReturn: ({ id }: Absence, endsAt: number) =>
      finishSaving(endAbsence({ id, endsAt: toIsoInstant(endsAt) }), 'Return saved'),
    withdrawAbsence: ({ id, startsAt }: Absence) =>
      finishSaving(endAbsence({ id, endsAt: startsAt }), 'Absence withdrawn'),
  };
}
