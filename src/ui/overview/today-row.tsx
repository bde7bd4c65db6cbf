import { StyleSheet, View } from 'react-native';

import { formatDrugList, isFinished } from '@/models/rounds';
import type { ZonedNow } from '@/models/time';
import type { TodayItem } from '@/models/today-items';
import { VirtualRow } from '@/ui/primitives/virtual-row';
import { RemainingDosesRow } from '@/ui/round/remaining-doses-row';
import type { RoundActions } from '@/ui/round/round-actions';
import { RoundDoseRow } from '@/ui/round/round-dose-row';
import { RoundHeading } from '@/ui/round/round-heading';
import { RoundSummaryCard } from '@/ui/round/round-summary-card';
import { spacing } from '@/ui/tokens/metrics';

type Props = {
  item: TodayItem;
  clock: ZonedNow;
  actions: RoundActions;
  onExpandedChange: (isExpanded: boolean) => void;
};

export function TodayRow({ item, clock, actions, onExpandedChange }: Props) {
  const { round, patientRound } = item;
  switch (item.kind) {
    case 'summary':
      return (
        <View style={styles.spaced}>
          <RoundSummaryCard
            title={round.title}
            detail={formatDrugList(patientRound.administrations)}
            counts={round.counts}
            onPress={() => onExpandedChange(true)}
          />
        </View>
      );
    case 'heading':
      return (
        <View style={styles.spaced}>
          <RoundHeading
            round={round}
            onCollapse={isFinished(round) ? () => onExpandedChange(false) : undefined}
          />
        </View>
      );
    case 'dose':
      return (
        <VirtualRow isFirst={item.isFirst} isLast={item.isLast} isHighlighted={round.isHighlighted}>
          <RoundDoseRow
            patient={patientRound.patient}
            administration={item.administration}
            clock={clock}
            actions={actions}
          />
        </VirtualRow>
      );
    case 'remaining':
      return (
        <VirtualRow isFirst={false} isLast isHighlighted={round.isHighlighted}>
          <RemainingDosesRow patientRound={patientRound} clock={clock} actions={actions} />
        </VirtualRow>
      );
  }
}

const styles = StyleSheet.create({ spaced: { paddingBottom: spacing.md } });
