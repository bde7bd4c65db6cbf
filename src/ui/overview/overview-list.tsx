import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type OrderSummary, summarizeOrders } from '@/models/order-summary';
import type { OverviewTab } from '@/models/overview-tab';
import type { PatientView } from '@/models/patient-view';
import { buildRounds } from '@/models/rounds';
import type { ZonedNow } from '@/models/time';
import { listTodayItems, type TodayItem } from '@/models/today-items';
import { AppText } from '@/ui/primitives/app-text';
import { Column } from '@/ui/primitives/flex';
import type { Refresh } from '@/ui/primitives/screen-content';
import { ScreenList } from '@/ui/primitives/screen-list';
import { StateMessage } from '@/ui/primitives/state-message';
import type { RoundActions } from '@/ui/round/round-actions';
import { spacing } from '@/ui/tokens/metrics';

import { OrderCard } from './order-card';
import { TodayRow } from './today-row';

type Item = TodayItem | OrderSummary;

type Props = PropsWithChildren<{
  patient: PatientView;
  tab: OverviewTab;
  clock: ZonedNow;
  actions: RoundActions;
  refresh: Refresh;
  footer: ReactNode;
}>;

/**
 * The doses or orders of `tab`. `children` scroll above them, and `footer` below. The tabs share
 * one list, so that a switch keeps the tab control in position and focused.
 */
export function OverviewList({ patient, tab, clock, actions, refresh, footer, children }: Props) {
  const [isExpandedByDueAt, setIsExpandedByDueAt] = useState<Record<number, boolean>>({});

  function listItems(): Item[] {
    if (tab === 'announcements') return [];
    if (tab === 'medication') return summarizeOrders(patient.orders, clock);
    return listTodayItems(buildRounds([patient], clock), isExpandedByDueAt, clock.now);
  }

  function renderItem({ item }: { item: Item }) {
    if ('order' in item) {
      return (
        <View style={styles.spaced}>
          <OrderCard {...item} />
        </View>
      );
    }
    return (
      <TodayRow
        item={item}
        clock={clock}
        actions={actions}
        onExpandedChange={(isExpanded) =>
          setIsExpandedByDueAt({ ...isExpandedByDueAt, [item.round.dueAt]: isExpanded })
        }
      />
    );
  }

  const items = listItems();
  return (
    <ScreenList
      data={items}
      refresh={refresh}
      initialNumToRender={tab === 'medication' ? 5 : 10}
      windowSize={7}
      keyExtractor={(item) => ('order' in item ? item.order.id : item.key)}
      renderItem={renderItem}
      ListHeaderComponent={<Column>{children}</Column>}
      ListHeaderComponentStyle={styles.spaced}
      ListFooterComponent={
        <Column>
          <ListEnd tab={tab} isEmpty={items.length === 0} />
          {footer}
        </Column>
      }
    />
  );
}

function ListEnd({ tab, isEmpty }: { tab: OverviewTab; isEmpty: boolean }) {
  if (tab === 'today' && isEmpty) {
    return (
      <StateMessage
        illustration="doses"
        title="No doses scheduled today"
        message="The Medication tab shows all of this patient’s orders."
      />
    );
  }
  if (tab !== 'medication') return null;
  return isEmpty ? (
    <StateMessage
      illustration="doses"
      title="No active medication"
      message="Orders appear here as soon as the pharmacy sends them."
    />
  ) : (
    <AppText variant="caption" color="textSecondary" align="center">
      Only the pharmacy can change medication.
    </AppText>
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: spacing.md } });
