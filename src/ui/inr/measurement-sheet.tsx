import { formatInr } from '@/models/dose-format';
import { REMARK_LABELS, SOURCE_LABELS, getMeasurementBadge } from '@/models/inr-format';
import type { MeasurementView } from '@/models/patient-view';
import { formatDateAndTime, formatInlineDateAndTime, type ZonedNow } from '@/models/time';
import { Banner } from '@/ui/primitives/banner';
import { BottomSheet } from '@/ui/primitives/bottom-sheet';
import { Chip } from '@/ui/primitives/chip';
import { KeyValueRow } from '@/ui/primitives/key-value-row';

import { RetractionActions, type Retraction } from './retraction-actions';
import { SheetRows } from './sheet-rows';

type Props = {
  isVisible: boolean;
  measurement: MeasurementView;
  /** The patient's name and birth date. */
  patientLabel: string;
  clock: ZonedNow;
  retraction: Retraction;
  onClose: () => void;
};

export function MeasurementSheet(props: Props) {
  const { isVisible, measurement, patientLabel, clock, retraction, onClose } = props;
  const { measuredAt, sentAt, meterSerial, remarks, note } = measurement;
  const title = `INR ${formatInr(measurement.value)}`;

  const footer = retraction.isAllowed && (
    <RetractionActions key={measurement.id} valueLabel={title} retraction={retraction} />
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      subtitle={patientLabel}
      footer={footer}
      onClose={onClose}
    >
      {retraction.errorText && (
        <Banner tone="danger" title="The value was not retracted" message={retraction.errorText} />
      )}
      {measurement.retractedAt !== null && (
        <Banner
          tone="neutral"
          title={`Retracted ${formatInlineDateAndTime(measurement.retractedAt, clock)}`}
          message="This value and any advice based on it no longer count."
        />
      )}
      <SheetRows>
        <KeyValueRow label="Status" value={<Chip {...getMeasurementBadge(measurement)} />} />
        <KeyValueRow label="Measured" value={formatDateAndTime(measuredAt, clock)} />
        {sentAt && (
          <KeyValueRow label="Received by service" value={formatDateAndTime(sentAt, clock)} />
        )}
        <KeyValueRow label="Source" value={SOURCE_LABELS[measurement.source]} />
        {meterSerial && <KeyValueRow label="Serial number" value={meterSerial} />}
        <KeyValueRow label="Entered by" value={measurement.enteredByName} />
        {remarks.length > 0 && (
          <KeyValueRow
            label="Remarks"
            value={remarks.map((remark) => REMARK_LABELS[remark]).join(', ')}
          />
        )}
        {note && <KeyValueRow label="Note" value={note} />}
        <KeyValueRow
          label="Pharmacy"
          value={measurement.isSharedWithPharmacy ? 'Shared' : 'Not shared'}
        />
      </SheetRows>
    </BottomSheet>
  );
}
