import type { DoseCounts } from '@/models/listed-doses';
import { StateMessage } from '@/ui/primitives/state-message';

/** Ends the Round tab when no dose is waiting. */
export function RoundOutcome({ counts }: { counts: DoseCounts }) {
  if (counts.left > 0 || counts.missed > 0) return null;
  if (counts.total === 0) {
    return (
      <StateMessage
        illustration="doses"
        title="No doses to give today"
        message="Doses appear here as soon as the pharmacy schedules them."
      />
    );
  }
  return (
    <StateMessage
      illustration="allClear"
      title="Every dose is signed"
      message="There is nothing left to give today."
    />
  );
}
