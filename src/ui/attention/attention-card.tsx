import { View } from 'react-native';

import type { Profile } from '@/models/api';
import { type AttentionItem, isHighRiskItem } from '@/models/attention';
import { type AttentionAction, getAttentionAction } from '@/models/attention-actions';
import { ATTENTION_APPEARANCE, describeAttentionItem } from '@/models/attention-text';
import { highRiskBadge } from '@/models/badge';
import type { ZonedNow } from '@/models/time';
import { AppText } from '@/ui/primitives/app-text';
import { Button } from '@/ui/primitives/button';
import { CardActions } from '@/ui/primitives/card-actions';
import { ChipList } from '@/ui/primitives/chip-list';
import { ListRow } from '@/ui/primitives/list-row';
import { RowGroup } from '@/ui/primitives/row-group';

import { PatientLine } from './patient-line';

type Props = {
  item: AttentionItem;
  user: Profile;
  clock: ZonedNow;
  onOpen: (item: AttentionItem) => void;
  onAction: (action: AttentionAction) => void;
  onAcknowledge: (item: AttentionItem) => void;
};

export function AttentionCard({ item, user, clock, onOpen, onAction, onAcknowledge }: Props) {
  const { title, subject, detail } = describeAttentionItem(item, clock);
  const { icon, tone } = ATTENTION_APPEARANCE[item.kind];
  const action = getAttentionAction(item, user);
  const badges = isHighRiskItem(item) ? [highRiskBadge] : [];
  const itemLabel = `${title}, ${item.patient.name}, ${subject}`;
  const rowLabel = [itemLabel, detail, ...badges.map(({ label }) => label)].filter(Boolean);

  return (
    <RowGroup>
      <PatientLine patient={item.patient} />
      <View>
        <ListRow
          title={title}
          subtitle={subject}
          icon={icon}
          iconTone={tone}
          accessibilityLabel={rowLabel.join(', ')}
          onPress={() => onOpen(item)}
        >
          {!!detail && <AppText variant="caption">{detail}</AppText>}
          <ChipList badges={badges} />
        </ListRow>
        <CardActions>
          {action && (
            <Button
              label={action.label}
              accessibilityLabel={`${action.label}: ${itemLabel}`}
              icon={'phone' in action ? 'call' : undefined}
              variant="tonal"
              size="small"
              onPress={() => onAction(action)}
            />
          )}
          <Button
            label="Acknowledge"
            accessibilityLabel={`Acknowledge: ${itemLabel}`}
            variant="secondary"
            size="small"
            onPress={() => onAcknowledge(item)}
          />
        </CardActions>
      </View>
    </RowGroup>
  );
}
