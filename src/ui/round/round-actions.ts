import type { AdministrationView, PatientView } from '@/models/patient-view';
import type { PatientRound } from '@/models/rounds';

/** What a nurse can do from a list of doses, on the Round tab and on a patient's Today tab. */
export type RoundActions = {
  openDose(administration: AdministrationView): void;
  signGiven(administration: AdministrationView): Promise<unknown>;
  callNumber(phoneNumber: string): void;
  openPatient(patient: PatientView): void;
  openNotGivenSheet(remaining: PatientRound): void;
  openPostponeSheet(remaining: PatientRound): void;
};
