import type { Schemas } from './api';
import type { PatientView } from './patient-view';
import { toMilliseconds } from './time';

export type GivenDose = Schemas['LastGiven'];
type DoseHistory = Pick<PatientView, 'administrations' | 'lastGiven'>;
type OrderedDrug = { orderId: string; drug: string };

/** Every dose known to be given, newest first. A report counts, whatever the dose's status. */
export function listGivenDoses(patient: DoseHistory): GivenDose[] {
  const doses = [...patient.lastGiven];
  for (const { orderId, drug, status, actedAt, actedByName, reports } of patient.administrations) {
    if (status === 'given' && actedAt !== null) {
      doses.push({ orderId, drug, actedAt, userName: actedByName ?? '', isReport: false });
    }
    for (const { actedAt, userName } of reports) {
      doses.push({ orderId, drug, actedAt, userName, isReport: true });
    }
  }
  return doses.sort((a, b) => toMilliseconds(b.actedAt) - toMilliseconds(a.actedAt));
}

/** The given doses of this order, and of the same drug under other orders, newest first. */
export function listGivenDosesOfDrug(
  patient: DoseHistory,
  { orderId, drug }: OrderedDrug,
): GivenDose[] {
  return listGivenDoses(patient).filter(
    (dose) => dose.orderId === orderId || dose.drug.toLowerCase() === drug.toLowerCase(),
  );
}

export function findLastGiven(patient: DoseHistory, drug: OrderedDrug): GivenDose | undefined {
  return listGivenDosesOfDrug(patient, drug)[0];
}
