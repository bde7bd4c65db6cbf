import { useState } from 'react';

import type { Patient } from '@/models/api';
import { getErrorText } from '@/models/error-text';
import { useUnlinkPatientMutation } from '@/store/endpoints/linking';

import { useCurrentUser } from './use-current-user';
import { useGoBack } from './use-go-back';
import { useToast } from './use-toast';

export function useUnlinkPatient(patient: Patient) {
  const { isCoordinator } = useCurrentUser();
  const [unlinkPatient, { isLoading, error, reset }] = useUnlinkPatientMutation();
  const [isVisible, setIsVisible] = useState(false);
  const showToast = useToast();
  const goBack = useGoBack();

  function openDialog() {
    reset();
    setIsVisible(true);
  }

  async function onConfirm() {
    const result = await unlinkPatient(patient.id);
    if (result.error) return;
    setIsVisible(false);
    showToast(`${patient.name} is unlinked`);
    goBack();
  }

  return {
    onUnlink: isCoordinator ? openDialog : undefined,
    dialog: {
      patient,
      isVisible,
      isLoading,
      error: error && getErrorText(error),
      onConfirm,
      onCancel: () => setIsVisible(false),
    },
  };
}
