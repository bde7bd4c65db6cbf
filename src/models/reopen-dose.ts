import { getAdvisedDose } from './anticoagulation';
import type { Order } from './api';
import type { AdministrationView, PatientView } from './patient-view';

export const UNSIGNED_FIELDS = {
  status: 'due',
  actedAt: null,
  recordedAt: null,
  actedBy: null,
  actedByName: null,
  reason: null,
  note: null,
  effect: null,
  exceedsLimit: false,
  laterAdvisedDose: null,
} as const;

function matchesOrder(administration: AdministrationView, order: Order | undefined): boolean {
  if (!order) return false;
  const hasFixedDose = order.doseSource === 'order' && !order.isAsNeeded;
  return (
    (!hasFixedDose || administration.dose === order.dose) &&
    administration.drug === order.drug &&
    administration.strength === order.strength &&
    administration.unit === order.unit &&
    administration.route === order.route
  );
}

/**
 * The dose after its entry is withdrawn, until the server has it. A signed dose does not follow its
 * order or advice, so its amount can be superseded, or be one that was named by phone.
 */
export function reopenDose(
  administration: AdministrationView,
  { orders, anticoagulation }: PatientView,
): AdministrationView {
  const { orderId, doseSource, scheduledDate, version } = administration;
  const order = orders.find(({ id }) => id === orderId);
  const dose =
    doseSource === 'advice'
      ? getAdvisedDose(anticoagulation.currentAdvice, scheduledDate)
      : administration.dose;
  return {
    ...administration,
    ...UNSIGNED_FIELDS,
    version: version + 1,
    dose,
    isOutdated: !matchesOrder(administration, order),
  };
}
