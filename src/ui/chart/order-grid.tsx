import { StyleSheet, View } from 'react-native';

import type { ChartBlock } from '@/models/administration-chart';
import { DrugName } from '@/ui/dose/drug-name';
import { AppText } from '@/ui/primitives/app-text';
import { Card } from '@/ui/primitives/card';
import { ChipList } from '@/ui/primitives/chip-list';
import { Column, Row } from '@/ui/primitives/flex';
import { controlSize, spacing } from '@/ui/tokens/metrics';

import { GridCell } from './grid-cell';
import { useGridLayout } from './use-grid-layout';

type Props = { block: ChartBlock; onOpen: (administrationId: string) => void };

export function OrderGrid({ block: { title, detail, badges, rows }, onOpen }: Props) {
  const { rowPadding, labelWidth } = useGridLayout();
  const labelStyle = labelWidth > 0 && [styles.sideLabel, { width: labelWidth }];

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Row justify="space-between" align="flex-start" isWrapping>
          <View style={styles.name}>
            <DrugName role="heading" name={title} />
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          </View>
          <ChipList badges={badges} />
        </Row>
      </View>
      <Column gap={labelWidth > 0 ? 'none' : 'xs'}>
        {rows.map(({ key, label, cells }) => (
          <View key={key} style={labelWidth > 0 && styles.sideBySide}>
            <View aria-hidden style={[styles.label, labelStyle]}>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
            </View>
            <View style={[styles.sideBySide, rowPadding, labelWidth > 0 && styles.flexible]}>
              {cells.map((cell, dayIndex) => (
                <GridCell key={dayIndex} cell={cell} onOpen={onOpen} />
              ))}
            </View>
          </View>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: 0, paddingBottom: spacing.md },
  heading: { paddingHorizontal: spacing.lg },
  name: { maxWidth: '100%' },
  sideBySide: { flexDirection: 'row' },
  flexible: { flex: 1 },
  label: { paddingLeft: spacing.lg },
  sideLabel: { height: controlSize.small, justifyContent: 'center' },
});
