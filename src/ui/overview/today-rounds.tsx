import { Fragment, useState } from 'react';

import type { PatientView } from '@/models/patient-view';
import { buildRounds, formatDrugList, isFinished } from '@/models/rounds';
import type { ZonedNow } from '@/models/time';
import { StateMessage } from '@/ui/primitives/state-message';
import { PatientRoundCard } from '@/ui/round/patient-round-card';
import type { RoundActions } from '@/ui/round/round-actions';
import { RoundHeading } from '@/ui/round/round-heading';
import { RoundSummaryCard } from '@/ui/round/round-summary-card';

type Props = { patient: PatientView; clock: ZonedNow; actions: RoundActions };

export function TodayRounds({ patient, clock, actions }: Props) {
  const [expandedByDueAt, setExpandedByDueAt] = useState<Record<number, boolean>>({});
  const rounds = buildRounds([patient], clock);

  if (rounds.length === 0) {
    return (
      <StateMessage
        illustration="doses"
        title="No doses scheduled today"
        message="The Medication tab shows all of this patient’s orders."
      />
    );
  }

  return rounds.map((round) => {
    const [patientRound] = round.patientRounds;
    if (!patientRound) return null;
    const setExpanded = (isExpanded: boolean) =>
      setExpandedByDueAt({ ...expandedByDueAt, [round.dueAt]: isExpanded });

    if (isFinished(round) && !expandedByDueAt[round.dueAt]) {
      return (
        <RoundSummaryCard
          key={round.dueAt}
          title={round.title}
          detail={formatDrugList(patientRound.administrations)}
          counts={round.counts}
          onPress={() => setExpanded(true)}
        />
      );
    }
    return (
      <Fragment key={round.dueAt}>
        <RoundHeading
          round={round}
          onCollapse={isFinished(round) ? () => setExpanded(false) : undefined}
        />
        <PatientRoundCard
          patientRound={patientRound}
          clock={clock}
          actions={actions}
          isHighlighted={round.isHighlighted}
        />
      </Fragment>
    );
  });
}
