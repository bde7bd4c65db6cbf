import type { Advice } from '@/models/api';
import { formatAdviceBasis } from '@/models/inr-format';
import { formatDateAndTime, type ZonedNow } from '@/models/time';
import { SheetRows } from '@/ui/inr/sheet-rows';
import { Banner } from '@/ui/primitives/banner';
import { BottomSheet } from '@/ui/primitives/bottom-sheet';
import { KeyValueRow } from '@/ui/primitives/key-value-row';

import { AdviceDayRow } from './advice-day-row';

type Props = { isVisible: boolean; advice: Advice; clock: ZonedNow; onClose: () => void };

export function EarlierAdviceSheet({ isVisible, advice, clock, onClose }: Props) {
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Earlier advice"
      subtitle={formatAdviceBasis(advice, clock)}
      onClose={onClose}
    >
      <Banner
        tone="warning"
        title="Do not give these doses"
        message={
          advice.isMeasurementRetracted
            ? 'The INR that this advice is based on was retracted.'
            : 'This advice was replaced.'
        }
      />
      <SheetRows>
        <KeyValueRow label="Issued" value={formatDateAndTime(advice.issuedAt, clock)} />
        <KeyValueRow label="Read by" value={advice.readByName ?? 'Nobody'} />
      </SheetRows>
      <SheetRows>
        {advice.days.map((day) => (
          <AdviceDayRow key={day.date} day={day} />
        ))}
      </SheetRows>
    </BottomSheet>
  );
}
