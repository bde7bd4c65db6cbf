import type { QueueItem } from '@/models/queue-text';
import { AppText } from '@/ui/primitives/app-text';
import { Avatar } from '@/ui/primitives/avatar';
import { Banner } from '@/ui/primitives/banner';
import { Button } from '@/ui/primitives/button';
import { ButtonRow } from '@/ui/primitives/button-row';
import { Card } from '@/ui/primitives/card';
import { Column, Row } from '@/ui/primitives/flex';

type Props = { item: QueueItem; onOpen: (route: string) => void; onAcknowledge: () => unknown };

export function RefusedRecordCard({ item, onOpen, onAcknowledge }: Props) {
  const { patientName, doseName, action, route, refusal } = item;
  const subject = [patientName, doseName].filter(Boolean).join(', ');
  return (
    <Card>
      <Row gap="md" align="flex-start">
        {route && <Avatar name={patientName} size="small" />}
        <Column gap="none" isFlexible>
          <AppText variant="headline">{patientName}</AppText>
          {!!doseName && <AppText>{doseName}</AppText>}
          <AppText variant="caption" color="textSecondary">
            Your record: {action}
          </AppText>
        </Column>
      </Row>
      {refusal && <Banner tone="danger" title={refusal.cause} message={refusal.consequence} />}
      <ButtonRow>
        {route && (
          <Button
            label="Open"
            accessibilityLabel={`Open ${subject}`}
            variant="secondary"
            size="medium"
            onPress={() => onOpen(route)}
          />
        )}
        <Button
          label="Understood"
          accessibilityLabel={`Understood: ${subject}`}
          size="medium"
          ignoresRepeatedTap
          onPress={onAcknowledge}
        />
      </ButtonRow>
    </Card>
  );
}
