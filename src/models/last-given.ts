import type { Schemas } from './api';
import type { PatientView } from './patient-view';
import { toMilliseconds } from './time';

export type GivenDose = Schemas['LastGiven'];

/** Every dose known to be given, newest first. A report counts, whatever the dose's status. */
export function listGivenDoses(
  patient: Pick<PatientView, 'administrations' | 'lastGiven'>,
): GivenDose[] {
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

/** The latest dose of this order, or of the same drug under another order. */
export function findLastGiven(
  patient: Pick<PatientView, 'administrations' | 'lastGiven'>,
  { orderId, drug }: { orderId: string; drug: string },
): GivenDose | undefined {
  return listGivenDoses(patient).find(
    (dose) => dose.orderId === orderId || dose.drug.toLowerCase() === drug.toLowerCase(),
  );
}
