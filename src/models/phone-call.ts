import type { Patient, Profile } from './api';

export type PhoneCall = { label: string; phone: string };

/** Undefined if the number is not known. */
export function createCall(label: string, phone: string | null | undefined): PhoneCall | undefined {
  return phone ? { label, phone } : undefined;
}

export function findCoordinatorPhone(user: Profile, patient: Patient): string | null | undefined {
  return user.teams.find(({ id }) => id === patient.teamId)?.coordinatorPhone;
}
