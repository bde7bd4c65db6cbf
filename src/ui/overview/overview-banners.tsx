import { describeExpectedReturn, findCurrentAbsence, getAbsenceLabel } from '@/models/absence';
import { getPharmacyNotices } from '@/models/dose-notices';
import type { PatientView } from '@/models/patient-view';
import type { ZonedNow } from '@/models/time';
import { DoseNoticeList } from '@/ui/administration/dose-notice-list';
import { Banner } from '@/ui/primitives/banner';

type Props = {
  patient: PatientView;
  clock: ZonedNow;
  onCall: (phoneNumber: string) => void;
  onOpenAbsence: () => void;
};

export function OverviewBanners({ patient, clock, onCall, onOpenAbsence }: Props) {
  const absence = findCurrentAbsence(patient.absences, clock.now);
  return (
    <>
      <DoseNoticeList notices={getPharmacyNotices(patient, clock)} onCall={onCall} />
      {absence && (
        <Banner
          tone="info"
          icon="absence"
          title={getAbsenceLabel(absence)}
          message={`${describeExpectedReturn(absence, clock)} Doses are cancelled until the return.`}
          onPress={onOpenAbsence}
        />
      )}
    </>
  );
}
