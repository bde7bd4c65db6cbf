import { describeExpectedReturn, findCurrentAbsence, getAbsenceLabel } from '@/models/absence';
import type { PatientView } from '@/models/patient-view';
import { formatDateAndTime, type ZonedNow } from '@/models/time';
import { Banner } from '@/ui/primitives/banner';

type Props = {
  patient: PatientView;
  clock: ZonedNow;
  onCall: (phoneNumber: string) => void;
  onOpenAbsence: () => void;
};

export function OverviewBanners({ patient, clock, onCall, onOpenAbsence }: Props) {
  const absence = findCurrentAbsence(patient.absences, clock.now);
  const refusalsByPharmacy = new Map(
    [...patient.feedRefusals]
      .sort((a, b) => Date.parse(a.receivedAt) - Date.parse(b.receivedAt))
      .map((refusal) => [refusal.pharmacyName, refusal]),
  );
  return (
    <>
      {[...refusalsByPharmacy.values()].map(({ id, pharmacyName, pharmacyPhone, receivedAt }) => (
        <Banner
          key={id}
          tone="danger"
          title="A pharmacy update could not be processed. Call the pharmacy."
          message={`${pharmacyName} · ${formatDateAndTime(receivedAt, clock)}`}
          action={
            pharmacyPhone
              ? {
                  label: `Call ${pharmacyName}`,
                  icon: 'call',
                  onPress: () => onCall(pharmacyPhone),
                }
              : undefined
          }
        />
      ))}
      {absence && (
        <Banner
          tone="info"
          icon="absence"
          title={getAbsenceLabel(absence)}
          message={`${describeExpectedReturn(absence, clock)} Doses are cancelled until then.`}
          onPress={onOpenAbsence}
        />
      )}
    </>
  );
}
