import type { DoubleCheck } from './api';
import type { AdministrationView, PatientView } from './patient-view';

export type InboxCheck = {
  patient: PatientView;
  administration: AdministrationView;
  check: DoubleCheck;
};

/** Every check in the snapshots that is addressed to `userId`, oldest first. */
export function getInboxChecks(patients: PatientView[], userId: string): InboxCheck[] {
  return patients
    .flatMap((patient) =>
      patient.administrations.flatMap((administration) =>
        administration.doubleChecks
          .filter((check) => check.checkerId === userId)
          .map((check) => ({ patient, administration, check })),
      ),
    )
    .sort(
      (first, second) => Date.parse(first.check.createdAt) - Date.parse(second.check.createdAt),
    );
}

/** The checks that `userId` can still decide at `now`, oldest first. */
export function getPendingChecks(
  patients: PatientView[],
  userId: string,
  now: number,
): InboxCheck[] {
  return getInboxChecks(patients, userId).filter(
    ({ check }) => check.status === 'pending' && now < Date.parse(check.expiresAt),
  );
}
