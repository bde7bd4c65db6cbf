import type { Patient, Profile } from './api';

export type PhoneCall = { label: string; phone: string };

/** Undefined if the number is not known. */
export function createCall(label: string, phone: string | null | undefined): PhoneCall | undefined {
  return phone ? { label, phone } : undefined;
}

export function findCoordinatorPhone(user: Profile, patient: Patient): string | null | undefined {
  return user.teams.find(({ id }) => id === patient.teamId)?.coordinatorPhone;
}

export function getCallUrl(phoneNumber: string): string {
  // "(0)" marks a national prefix, which must not be dialled after a country code.
  return `tel:${phoneNumber.replace(/(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}
