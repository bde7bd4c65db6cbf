import { formatLocalDate, getLocalDate, type LocalDate, type ZonedNow } from './time';
import { moment } from './zoned-moment';

export function formatBirthDate(birthDate: LocalDate): string {
  return formatLocalDate(birthDate, 'D MMM YYYY');
}

/** "Maria Visser, 14 Mar 1941". */
export function formatPatientLabel(patient: { name: string; birthDate: LocalDate }): string {
  return `${patient.name}, ${formatBirthDate(patient.birthDate)}`;
}

export function getAgeInYears(birthDate: LocalDate, { now, timeZone }: ZonedNow): number {
  return moment.utc(getLocalDate(now, timeZone)).diff(moment.utc(birthDate), 'years');
}

/** Groups an all-digit care number in threes: "118 340". */
export function formatCareNumber(careNumber: string): string {
  return /^\d+$/.test(careNumber) ? careNumber.replace(/(\d{3})(?=\d)/g, '$1\u00a0') : careNumber;
}

/** The first letters of the first and the last word. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => Array.from(word).slice(0, 1));
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}
