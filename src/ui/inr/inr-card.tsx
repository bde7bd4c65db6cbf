import {
  findAdviceOrder,
  findLatestMeasurement,
  getAdvisedDose,
  getTargetRange,
  isAnticoagulationPatient,
} from '@/models/anticoagulation';
import { NO_ADVICE_TEXT, getInrNotices } from '@/models/anticoagulation-notices';
import { formatAdministrationDose, formatInr } from '@/models/dose-format';
import { formatDay, getRangeBadge } from '@/models/inr-format';
import type { PatientView } from '@/models/patient-view';
import { formatDateAndTime, getLocalDate, type ZonedNow } from '@/models/time';
import { ChipList } from '@/ui/primitives/chip-list';
import { ListRow } from '@/ui/primitives/list-row';
import { RowGroup } from '@/ui/primitives/row-group';

import { NewerInrBanner } from './newer-inr-banner';

type Props = {
  patient: PatientView;
  clock: ZonedNow;
  onOpenInr: () => void;
  onOpenAdvice: () => void;
  onCall: (phone: string) => void;
};

/** The anticoagulation summary on Patient overview. Renders nothing for other patients. */
export function InrCard({ patient, clock, onOpenInr, onOpenAdvice, onCall }: Props) {
  if (!isAnticoagulationPatient(patient)) return null;

  const { anticoagulation } = patient;
  const advice = anticoagulation.currentAdvice;
  const latest = findLatestMeasurement(anticoagulation);
  const range = getTargetRange(anticoagulation);
  const rangeBadges = latest && range ? [getRangeBadge(latest.value, range)] : [];
  // Without an order there is no dose row, so this card shows the day's dose.
  const showsDose = advice !== null && !findAdviceOrder(patient);
  const dose = getAdvisedDose(advice, getLocalDate(clock.now, clock.timeZone));
  const doseText = dose === null ? NO_ADVICE_TEXT : formatAdministrationDose({ dose, unit: 'mg' });

  return (
    <>
      <RowGroup>
        <ListRow
          icon="inr"
          title={latest ? `INR ${formatInr(latest.value)}` : 'INR'}
          subtitle={latest ? formatDateAndTime(latest.measuredAt, clock) : 'No INR values yet.'}
          onPress={onOpenInr}
        >
          <ChipList badges={[...rangeBadges, ...getInrNotices(anticoagulation, clock)]} />
        </ListRow>
        {advice && (showsDose || advice.isNew) && (
          <ListRow
            icon="instructions"
            title={showsDose ? doseText : 'Dosing advice'}
            subtitle={
              showsDose && dose !== null
                ? 'Advised anticoagulant dose for today'
                : `Next INR ${formatDay(advice.nextMeasurementDate)}`
            }
            onPress={onOpenAdvice}
          />
        )}
      </RowGroup>
      {showsDose && <NewerInrBanner patient={patient} clock={clock} onCall={onCall} />}
    </>
  );
}
