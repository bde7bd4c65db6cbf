import { getNewerInrWarning } from '@/models/anticoagulation-notices';
import type { PatientView } from '@/models/patient-view';
import type { ZonedNow } from '@/models/time';
import { Banner } from '@/ui/primitives/banner';

import { getServiceCallAction } from './call-action';

type Props = { patient: PatientView; clock: ZonedNow; onCall: (phone: string) => void };

/** Accompanies an advised dose. Renders nothing while the advice is based on the latest INR. */
export function NewerInrBanner({ patient, clock, onCall }: Props) {
  const warning = getNewerInrWarning(patient.anticoagulation, clock);
  if (!warning) return null;
  return (
    <Banner
      tone="warning"
      title="There is a newer INR"
      message={warning}
      action={getServiceCallAction(patient, onCall)}
    />
  );
}
