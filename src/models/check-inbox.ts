import type { DoubleCheck } from './api';
import { getCheckStatus } from './double-check';
import type { AdministrationView, PatientView } from './patient-view';
import { toMilliseconds } from './time';

export type InboxCheck = {
  patient: PatientView;
  administration: AdministrationView;
  check: DoubleCheck;
};

/** Every check in the patient's snapshot that is addressed to `userId`. */
export function listInboxChecks(patient: PatientView, userId: string): InboxCheck[] {
  return patient.administrations
    .filter(({ doubleChecks }) => doubleChecks.length > 0)
    .flatMap((administration) =>
      administration.doubleChecks
        .filter((check) => check.checkerId === userId)
        .map((check) => ({ patient, administration, check })),
    );
}

export function compareByAge(first: InboxCheck, second: InboxCheck): number {
  return toMilliseconds(first.check.createdAt) - toMilliseconds(second.check.createdAt);
}

/** True if the checker can still decide at `now`. */
export function isAwaitingDecision({ check }: InboxCheck, now: number): boolean {
  return getCheckStatus(check, now) === 'pending';
}
