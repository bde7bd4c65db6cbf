import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Badge } from '@/models/badge';
import type { DosageFormSource } from '@/models/dosage-form';
import { AppText } from '@/ui/primitives/app-text';
import { Chip } from '@/ui/primitives/chip';
import { ChipList } from '@/ui/primitives/chip-list';
import { Column, Row } from '@/ui/primitives/flex';
import { Icon } from '@/ui/primitives/icon';
import { rowStyle } from '@/ui/primitives/row-style';
import { Touchable } from '@/ui/primitives/touchable';
import { useIsNarrow } from '@/ui/primitives/use-is-narrow';
import { useIsTextLarge } from '@/ui/primitives/use-is-text-large';
import { spacing } from '@/ui/tokens/metrics';

import { DosageFormTile } from './dosage-form-tile';
import { DrugName } from './drug-name';

type Props = {
  medication: DosageFormSource;
  title: string;
  dose?: string;
  detail?: string;
  /** A further line, such as who signed and when. */
  note?: string;
  badges?: readonly Badge[];
  warnings?: readonly string[];
  status?: Badge;
  /** A button beside the row. It is a sibling, so that screen readers reach both. */
  action?: ReactNode;
  /** A full-width button under the row. */
  footer?: ReactNode;
  /** Shows that the row opens a screen with a next step. */
  hasChevron?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
};

// A longer title needs the width that the status would take.
const MAXIMUM_TITLE_LENGTH_BESIDE_STATUS = 20;

export function DoseRow({
  medication,
  title,
  dose,
  detail,
  note,
  badges = [],
  warnings = [],
  status,
  action,
  footer,
  hasChevron,
  onPress,
  accessibilityLabel,
}: Props) {
  const isNarrow = useIsNarrow();
  const isTextLarge = useIsTextLarge();
  const isStatusInline = isNarrow || !!action || title.length > MAXIMUM_TITLE_LENGTH_BESIDE_STATUS;
  const content = (
    <>
      <Row gap="md">
        {!isTextLarge && <DosageFormTile medication={medication} />}
        <Column gap="xs" isFlexible>
          <View>
            <DrugName name={title} />
            <AppText variant="caption" color="textSecondary">
              {!!dose && <AppText variant="captionStrong">{dose}</AppText>}
              {dose && detail ? ` · ${detail}` : detail}
            </AppText>
            {!!note && (
              <AppText variant="caption" color="textSecondary">
                {note}
              </AppText>
            )}
          </View>
          <ChipList badges={status && isStatusInline ? [status, ...badges] : badges} />
        </Column>
        {status && !isStatusInline && <Chip {...status} />}
        {hasChevron && (
          <View style={styles.chevron}>
            <Icon name="forward" size={18} color="textSecondary" />
          </View>
        )}
      </Row>
      {warnings.map((warning) => (
        <Row key={warning} gap="xs" align="flex-start">
          <Icon name="warning" size={16} color="danger" />
          <AppText variant="captionStrong" color="danger">
            {warning}
          </AppText>
        </Row>
      ))}
    </>
  );

  const contentStyle = [styles.content, !isNarrow && styles.flexible];
  return (
    <View>
      <View style={!isNarrow && styles.sideBySide}>
        {onPress ? (
          <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={contentStyle}>
            {content}
          </Touchable>
        ) : (
          <View style={contentStyle}>{content}</View>
        )}
        {action && <View style={isNarrow ? styles.bottomAction : styles.sideAction}>{action}</View>}
      </View>
      {footer && <View style={styles.bottomAction}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  content: { ...rowStyle, flexDirection: 'column', alignItems: 'stretch', gap: spacing.sm },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
  flexible: { flex: 1 },
  sideAction: { marginLeft: -spacing.sm, paddingRight: spacing.lg },
  bottomAction: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
