import { findAdviceOrder, findGivenAdvisedDose, getAdvisedDose } from '@/models/anticoagulation';
import { NO_ADVICE_TEXT } from '@/models/anticoagulation-notices';
import type { Advice } from '@/models/api';
import { formatAdministrationDose } from '@/models/dose-format';
import type { PatientView } from '@/models/patient-view';
import { formatDateAndTime, getLocalDate, type ZonedNow } from '@/models/time';
import { getServiceCallAction } from '@/ui/inr/call-action';
import { NewerInrBanner } from '@/ui/inr/newer-inr-banner';
import { PagedRows } from '@/ui/inr/paged-rows';
import { Banner } from '@/ui/primitives/banner';

import { AdviceDayRow } from './advice-day-row';
import { AdviceFacts } from './advice-facts';
import { TodayDoseCard } from './today-dose-card';

type Props = {
  patient: PatientView;
  advice: Advice;
  clock: ZonedNow;
  onCall: (phone: string) => void;
};

export function CurrentAdvice({ patient, advice, clock, onCall }: Props) {
  const today = getLocalDate(clock.now, clock.timeZone);
  const doseMg = getAdvisedDose(advice, today);
  const order = findAdviceOrder(patient);
  const givenDose = findGivenAdvisedDose(patient, today);
  const comingDays = advice.days.filter(({ date }) => date > today);
  const callAction = getServiceCallAction(patient, onCall);

  return (
    <>
      <NewerInrBanner patient={patient} clock={clock} onCall={onCall} />
      {givenDose && givenDose.dose !== doseMg && (
        <Banner
          tone="danger"
          title={`${formatAdministrationDose(givenDose)} was already given today`}
          message="That differs from this advice. Do not give a second dose. Tell the anticoagulation service."
          action={callAction}
        />
      )}
      {doseMg === null ? (
        <Banner tone="danger" title={NO_ADVICE_TEXT} action={callAction} />
      ) : (
        <TodayDoseCard doseMg={doseMg} advice={advice} order={order} clock={clock} />
      )}
      {advice.readByName !== null && advice.readAt !== null && (
        <Banner
          tone="success"
          title={`Read by ${advice.readByName}`}
          message={formatDateAndTime(advice.readAt, clock)}
        />
      )}
      {comingDays.length > 0 && (
        <PagedRows
          items={comingDays}
          moreLabel="Show later days"
          renderItem={(day) => <AdviceDayRow key={day.date} day={day} tabletMg={order?.tabletMg} />}
        />
      )}
      <AdviceFacts advice={advice} clock={clock} />
    </>
  );
}
