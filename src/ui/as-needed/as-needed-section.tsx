import {
  type AsNeededOrder,
  listAsNeededDoses,
  listAsNeededOrders,
  summarizeAsNeededDose,
  summarizeAsNeededOrder,
} from '@/models/as-needed';
import type { AdministrationView, PatientView } from '@/models/patient-view';
import type { ZonedNow } from '@/models/time';
import { DoseRow } from '@/ui/dose/dose-row';
import { Button } from '@/ui/primitives/button';
import { RowGroup } from '@/ui/primitives/row-group';
import { SectionHeading } from '@/ui/primitives/section-heading';

type Props = {
  patient: PatientView;
  clock: ZonedNow;
  onOpenOrder: (order: AsNeededOrder) => void;
  onOpenDose: (administration: AdministrationView) => void;
};

export function AsNeededSection({ patient, clock, onOpenOrder, onOpenDose }: Props) {
  const orders = listAsNeededOrders(patient, clock);
  const doses = listAsNeededDoses(patient, clock);

  function renderOrder(order: AsNeededOrder) {
    const summary = summarizeAsNeededOrder(patient, order, clock);
    const recordButton = (
      <Button
        label="Record a dose"
        icon="add"
        variant="tonal"
        size="small"
        accessibilityLabel={summary.accessibilityLabel}
        onPress={() => onOpenOrder(order)}
      />
    );
    return <DoseRow key={order.id} {...summary} medication={order} footer={recordButton} />;
  }

  return (
    <>
      {orders.length > 0 && (
        <>
          <SectionHeading title="As needed" />
          <RowGroup>{orders.map(renderOrder)}</RowGroup>
        </>
      )}
      {doses.length > 0 && (
        <>
          <SectionHeading title="Recent as-needed doses" />
          <RowGroup>
            {doses.map((dose) => (
              <DoseRow
                key={dose.id}
                {...summarizeAsNeededDose(patient, dose, clock)}
                medication={dose}
                onPress={() => onOpenDose(dose)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
