import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/models/dose-format';
import { formatProgress } from '@/models/rounds';
import type { TeamRoundItem } from '@/models/team-round';
import type { ZonedNow } from '@/models/time';
import { Column } from '@/ui/primitives/flex';
import type { Refresh } from '@/ui/primitives/screen-content';
import { ScreenList } from '@/ui/primitives/screen-list';
import { spacing } from '@/ui/tokens/metrics';

import { PatientRoundCard } from './patient-round-card';
import type { RoundActions } from './round-actions';
import { RoundHeading } from './round-heading';
import { RoundSummaryCard } from './round-summary-card';

type Props = PropsWithChildren<{
  items: TeamRoundItem[];
  clock: ZonedNow;
  actions: RoundActions;
  refresh: Refresh;
  footer: ReactElement | null;
  onExpandedChange: (key: string, isExpanded: boolean) => void;
}>;

/** `children` scroll above the rounds, and `footer` below them. */
export function TeamRoundList({
  items,
  clock,
  actions,
  refresh,
  footer,
  onExpandedChange,
  children,
}: Props) {
  function renderContent(item: TeamRoundItem) {
    if (item.kind === 'patient') {
      return <PatientRoundCard patientRound={item.patientRound} clock={clock} actions={actions} />;
    }

    const toggleItem = () => onExpandedChange(item.key, !item.isExpanded);
    if (item.kind === 'earlier') {
      return (
        <RoundSummaryCard
          title="Earlier rounds"
          detail={formatProgress(item.counts)}
          counts={item.counts}
          isExpanded={item.isExpanded}
          onPress={toggleItem}
        />
      );
    }
    if (item.isExpanded) return <RoundHeading round={item.round} onCollapse={toggleItem} />;
    return (
      <RoundSummaryCard
        title={item.round.title}
        detail={formatCount(item.round.patientRounds.length, 'patient')}
        counts={item.round.counts}
        onPress={toggleItem}
      />
    );
  }

  return (
    <ScreenList
      data={items}
      refresh={refresh}
      initialNumToRender={6}
      windowSize={7}
      renderItem={({ item }) => <View style={styles.item}>{renderContent(item)}</View>}
      ListHeaderComponent={<Column>{children}</Column>}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.item}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingTop: spacing.md } });
