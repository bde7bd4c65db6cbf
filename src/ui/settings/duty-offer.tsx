import { AppText } from '@/ui/primitives/app-text';
import { Button } from '@/ui/primitives/button';
import { ButtonRow } from '@/ui/primitives/button-row';
import { Card } from '@/ui/primitives/card';
import { Column, Row } from '@/ui/primitives/flex';
import { IconTile } from '@/ui/primitives/icon-tile';

type Props = { isSaving: boolean; onAccept: () => unknown; onDismiss: () => void };

export function DutyOffer({ isSaving, onAccept, onDismiss }: Props) {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="checks" tone="accent" />
        <Column gap="none" isFlexible>
          <AppText variant="headline">Starting your shift?</AppText>
          <AppText variant="caption" color="textSecondary">
            On duty, colleagues can ask you for a double check.
          </AppText>
        </Column>
      </Row>
      <ButtonRow>
        <Button label="Not now" variant="secondary" size="small" onPress={onDismiss} />
        <Button label="Go on duty" size="small" isLoading={isSaving} onPress={onAccept} />
      </ButtonRow>
    </Card>
  );
}
