import { getAdvisedDose } from '@/models/anticoagulation';
import { NO_ADVICE_TEXT } from '@/models/anticoagulation-notices';
import { formatDay } from '@/models/inr-format';
import type { PatientView } from '@/models/patient-view';
import { getLocalDate, type ZonedNow } from '@/models/time';
import { Banner } from '@/ui/primitives/banner';
import { SectionHeading } from '@/ui/primitives/section-heading';

import { getServiceCallAction } from './call-action';
import { DosingWeek } from './dosing-week';
import { NewerInrBanner } from './newer-inr-banner';

type Props = {
  patient: PatientView;
  clock: ZonedNow;
  onOpenAdvice: () => void;
  onCall: (phone: string) => void;
};

export function DosingSchedule({ patient, clock, onOpenAdvice, onCall }: Props) {
  const advice = patient.anticoagulation.currentAdvice;
  if (!advice) return null;
  const today = getLocalDate(clock.now, clock.timeZone);
  const nextLabel = `Next INR ${formatDay(advice.nextMeasurementDate)}`;

  return (
    <>
      <SectionHeading
        title="Dosing schedule"
        action={{ label: nextLabel, onPress: onOpenAdvice }}
      />
      {getAdvisedDose(advice, today) === null && (
        <Banner
          tone="danger"
          title={NO_ADVICE_TEXT}
          action={getServiceCallAction(patient, onCall)}
        />
      )}
      <NewerInrBanner patient={patient} clock={clock} onCall={onCall} />
      <DosingWeek advice={advice} today={today} onPress={onOpenAdvice} />
    </>
  );
}
