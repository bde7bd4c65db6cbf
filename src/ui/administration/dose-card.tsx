import { highRiskBadge } from '@/models/badge';
import {
  formatAdministrationDose,
  formatAmount,
  formatTabletCount,
  formatUnit,
  joinNumbersToUnits,
} from '@/models/dose-format';
import { getStatusBadge } from '@/models/dose-summary';
import type { AdministrationView } from '@/models/patient-view';
import { DosageFormTile } from '@/ui/dose/dosage-form-tile';
import { DrugName } from '@/ui/dose/drug-name';
import { AppText } from '@/ui/primitives/app-text';
import { Banner } from '@/ui/primitives/banner';
import { Card } from '@/ui/primitives/card';
import { ChipList } from '@/ui/primitives/chip-list';
import { Column, Row } from '@/ui/primitives/flex';
import { KeyFigure } from '@/ui/primitives/key-figure';
import { useIsNarrow } from '@/ui/primitives/use-is-narrow';
import { useIsTextLarge } from '@/ui/primitives/use-is-text-large';

type Props = { administration: AdministrationView; now: number };

export function DoseCard({ administration, now }: Props) {
  const { drug, strength, dose, unit, tabletMg, highRisk, instructions } = administration;
  const isNarrow = useIsNarrow();
  const isTextLarge = useIsTextLarge();
  const statusBadge = getStatusBadge(administration, now);
  const tabletCount = unit === 'mg' && formatTabletCount(dose, tabletMg);

  return (
    <Card>
      <Row gap="md">
        {!isTextLarge && (
          <DosageFormTile medication={administration} size={isNarrow ? 'medium' : 'large'} />
        )}
        <Column gap="xs" isFlexible>
          <Column gap="none">
            <DrugName role="heading" variant="title" name={joinNumbersToUnits(drug)} />
            {!!strength && (
              <AppText variant="caption" color="textSecondary">
                {joinNumbersToUnits(strength)}
              </AppText>
            )}
          </Column>
          <ChipList badges={highRisk ? [highRiskBadge, statusBadge] : [statusBadge]} />
        </Column>
      </Row>
      {dose ? (
        <Column gap="none">
          <KeyFigure value={formatAmount(dose)} unit={formatUnit(dose, unit)} />
          {!!tabletCount && <AppText color="textSecondary">{tabletCount}</AppText>}
        </Column>
      ) : (
        <AppText variant="display">{formatAdministrationDose(administration)}</AppText>
      )}
      {!!instructions && (
        <Banner
          tone="neutral"
          icon="instructions"
          title="Pharmacy instructions"
          message={instructions}
        />
      )}
    </Card>
  );
}
