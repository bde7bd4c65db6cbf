import { formatInr } from '@/models/dose-format';
import { roundInr } from '@/models/inr-value';
import {
  formatMeterValue,
  getTimeConcern,
  isRoundedWhenSent,
  type MeterResult,
} from '@/models/meter-reading';
import { formatDateAndTime, type ZonedNow } from '@/models/time';
import { ValueWarning } from '@/ui/inr/value-warning';
import { AppText } from '@/ui/primitives/app-text';
import { Banner } from '@/ui/primitives/banner';
import { Card } from '@/ui/primitives/card';
import { Column } from '@/ui/primitives/flex';
import { KeyFigure } from '@/ui/primitives/key-figure';

type Props = { result: MeterResult; clock: ZonedNow };

export function MeterResultCard({ result, clock }: Props) {
  const { measuredAt, serialNumber, value } = result;
  return (
    <Card tone="accent">
      <Column gap="xs">
        <AppText variant="captionStrong" color="accent">
          {result.isManuallyEntered ? 'INR typed into the meter' : 'INR from the meter'}
        </AppText>
        <KeyFigure value={formatMeterValue(result)} />
        {isRoundedWhenSent(result) && (
          <AppText>It is sent as {formatInr(roundInr(value))}.</AppText>
        )}
        <AppText variant="label">
          {measuredAt === null ? 'Time unknown' : formatDateAndTime(measuredAt, clock)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {serialNumber === null ? 'No serial number' : `Serial number ${serialNumber}`}
        </AppText>
      </Column>
    </Card>
  );
}

export function MeterResultWarnings({ result, clock }: Props) {
  const timeConcern = getTimeConcern(result, clock.now);
  return (
    <>
      <ValueWarning value={result.value} />
      {result.hasLaterControlTest && (
        <Banner
          tone="warning"
          title="The last test was a control test"
          message="This is the patient result before it."
        />
      )}
      {timeConcern === 'old' && (
        <Banner
          tone="warning"
          title="Over 30 minutes old"
          message="Check that this test was not another patient’s."
        />
      )}
      {timeConcern === 'missing' && (
        <Banner
          tone="warning"
          title="The meter gave no reliable time"
          message="Set the time of the test below."
        />
      )}
    </>
  );
}
