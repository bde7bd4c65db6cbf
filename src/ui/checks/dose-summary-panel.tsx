import type { Administration } from '@/models/api';
import { capitalize, formatAdministrationDose, joinNumbersToUnits } from '@/models/dose-format';
import { formatRecentTime, type ZonedNow } from '@/models/time';
import { DosageFormTile } from '@/ui/dose/dosage-form-tile';
import { DrugName } from '@/ui/dose/drug-name';
import { AppText } from '@/ui/primitives/app-text';
import { Card } from '@/ui/primitives/card';
import { Column, Row } from '@/ui/primitives/flex';
import { useIsTextLarge } from '@/ui/primitives/use-is-text-large';

type Props = { administration: Administration; clock: ZonedNow };

/** Everything that identifies a dose, for the screens that are about it. */
export function DoseSummaryPanel({ administration, clock }: Props) {
  const { drug, strength, route, dueAt, instructions, indication } = administration;
  const isTextLarge = useIsTextLarge();
  return (
    <Card tone="accent">
      <Row gap="md" align="flex-start">
        {!isTextLarge && <DosageFormTile medication={administration} isOnTint />}
        <Column gap="none" isFlexible>
          <Row justify="space-between" isWrapping>
            <DrugName name={joinNumbersToUnits(drug)} />
            <AppText variant="title">{formatAdministrationDose(administration)}</AppText>
          </Row>
          {!!strength && <AppText variant="caption">{joinNumbersToUnits(strength)}</AppText>}
          <AppText variant="caption">
            {`${capitalize(route)} · ${formatRecentTime(dueAt, clock)}`}
          </AppText>
        </Column>
      </Row>
      {!!indication && <AppText variant="caption">{`As needed for: ${indication}`}</AppText>}
      {!!instructions && (
        <AppText variant="caption">
          <AppText variant="captionStrong">Pharmacy instructions: </AppText>
          {instructions}
        </AppText>
      )}
    </Card>
  );
}
