import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import type { AdministrationView, PatientView } from '@/models/patient-view';
import type { PatientRound } from '@/models/rounds';
import { getDoseRoute, getPatientRoute } from '@/models/routes';

import { useListClock } from './use-list-clock';
import { usePhoneCall } from './use-phone-call';
import { useSignDose } from './use-sign-dose';

type Sheet = 'notGiven' | 'postpone';

/** The actions of a dose list, and the state of the sheets for a patient's remaining doses. */
export function useRoundActions() {
  const { signGiven, signNotGiven, postpone } = useSignDose();
  const callNumber = usePhoneCall();
  const clock = useListClock();
  const [remaining, setRemaining] = useState<PatientRound | null>(null);
  const [openSheet, setOpenSheet] = useState<Sheet | null>(null);
  const remainingDoses = remaining?.administrations ?? [];

  async function closeWhenSaved(saving: Promise<boolean>) {
    if (await saving) setOpenSheet(null);
  }

  // Every row receives this object, so a new one would render them all.
  const actions = useMemo(() => {
    function showSheet(sheet: Sheet, patientRound: PatientRound) {
      setRemaining(patientRound);
      setOpenSheet(sheet);
    }

    return {
      signGiven: (administration: AdministrationView) => signGiven(administration),
      callNumber,
      openDose: ({ patientId, id }: AdministrationView) =>
        router.navigate(getDoseRoute(patientId, id)),
      openPatient: ({ id }: PatientView) => router.navigate(getPatientRoute(id)),
      openNotGivenSheet: (patientRound: PatientRound) => showSheet('notGiven', patientRound),
      openPostponeSheet: (patientRound: PatientRound) => showSheet('postpone', patientRound),
    };
  }, [signGiven, callNumber]);

  const sheets = {
    remaining,
    openSheet,
    clock,
    onSaveNotGiven: (entry: Parameters<typeof signNotGiven>[1]) =>
      closeWhenSaved(signNotGiven(remainingDoses, entry)),
    onSavePostponement: (minutes: number) => closeWhenSaved(postpone(remainingDoses, minutes)),
    onClose: () => setOpenSheet(null),
  };
  return { actions, sheets };
}
