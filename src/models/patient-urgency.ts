import { countPatientDoses, type DayWindow } from './listed-doses';
import type { PatientView } from './patient-view';

function getUrgency(patient: PatientView, day: DayWindow): number {
  const { missed, dueSoon } = countPatientDoses(patient, day);
  if (missed > 0) return 2;
  return dueSoon > 0 ? 1 : 0;
}

/** By patient id. A missed dose ranks above a dose that is due soon, and that above neither. */
export function getUrgencies(patients: PatientView[], day: DayWindow): Map<string, number> {
  return new Map(patients.map((patient) => [patient.id, getUrgency(patient, day)]));
}

/** The most urgent first. Patients of equal urgency keep their order. */
export function sortByUrgency(patients: PatientView[], urgencies: Map<string, number>) {
  return [...patients].sort((a, b) => (urgencies.get(b.id) ?? 0) - (urgencies.get(a.id) ?? 0));
}
