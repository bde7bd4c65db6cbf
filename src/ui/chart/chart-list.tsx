import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AdministrationChart, ChartStatus } from '@/models/administration-chart';
import { ChipList } from '@/ui/primitives/chip-list';
import { Column } from '@/ui/primitives/flex';
import type { Refresh } from '@/ui/primitives/screen-content';
import { ScreenList } from '@/ui/primitives/screen-list';
import { SectionHeading } from '@/ui/primitives/section-heading';
import { screenPadding, spacing } from '@/ui/tokens/metrics';

import { ChartStatusMessage } from './chart-status-message';
import { OrderGrid } from './order-grid';
import { useGridLayout } from './use-grid-layout';

type Props = PropsWithChildren<{
  chart: AdministrationChart;
  status: ChartStatus;
  refresh: Refresh;
  onOpen: (administrationId: string) => void;
}>;

/** `children` scroll above the grids. */
export function ChartList({ chart, status, refresh, onOpen, children }: Props) {
  const { sideMargin } = useGridLayout();
  const blocks = status.kind === 'loading' ? [] : chart.blocks;
  return (
    <ScreenList
      data={blocks}
      refresh={refresh}
      initialNumToRender={5}
      windowSize={5}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={[styles.block, { paddingHorizontal: sideMargin }]}>
          <OrderGrid block={item} onOpen={onOpen} />
        </View>
      )}
      ListHeaderComponent={
        <Column>
          {children}
          <ChartStatusMessage status={status} hasDoses={blocks.length > 0} />
        </Column>
      }
      ListHeaderComponentStyle={styles.padded}
      ListFooterComponent={
        blocks.length > 0 ? (
          <Column gap="sm">
            <SectionHeading title="Legend" detail="Tap a dose to open it" />
            <ChipList badges={chart.legend} />
          </Column>
        ) : null
      }
      ListFooterComponentStyle={[styles.padded, styles.block]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxl },
  padded: { paddingHorizontal: screenPadding },
  block: { paddingTop: spacing.md },
});
