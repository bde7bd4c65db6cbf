import type { MeasurementView } from '@/models/patient-view';
import type { ZonedNow } from '@/models/time';
import { SectionHeading } from '@/ui/primitives/section-heading';

import { MeasurementRow } from './measurement-row';
import { PagedRows } from './paged-rows';

type Props = {
  measurements: MeasurementView[];
  clock: ZonedNow;
  resendingId: string | undefined;
  onOpen: (measurementId: string) => void;
  onResend: (measurementId: string) => Promise<void>;
};

export function MeasurementList({ measurements, clock, resendingId, onOpen, onResend }: Props) {
  return (
    <>
      <SectionHeading title="Measurements" />
      <PagedRows
        items={measurements}
        moreLabel="Show more measurements"
        renderItem={(measurement) => (
          <MeasurementRow
            key={measurement.id}
            measurement={measurement}
            clock={clock}
            isResending={measurement.id === resendingId}
            onPress={() => onOpen(measurement.id)}
            onResend={() => onResend(measurement.id)}
          />
        )}
      />
    </>
  );
}
