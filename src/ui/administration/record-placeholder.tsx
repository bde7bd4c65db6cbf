import type { RecordState } from '@/models/administration-record';
import { PatientUnavailable } from '@/ui/patient/patient-unavailable';
import { SkeletonList } from '@/ui/primitives/skeleton-list';
import { StackScreen } from '@/ui/primitives/stack-screen';
import { StateMessage } from '@/ui/primitives/state-message';

type Props = { title: string; state: Exclude<RecordState, { kind: 'ready' }>; onBack: () => void };

/** The screen for a dose that is loading or can't be shown. */
export function RecordPlaceholder({ title, state, onBack }: Props) {
  if (state.kind === 'patientUnavailable') return <PatientUnavailable onBack={onBack} />;
  return (
    <StackScreen title={title} onBack={onBack}>
      {state.kind === 'loading' ? (
        <SkeletonList rowCount={3} accessibilityLabel="Loading the dose" />
      ) : (
        <StateMessage
          illustration="error"
          title="This dose could not be loaded"
          message={state.message}
          action={{ label: 'Try again', icon: 'retry', onPress: state.retry }}
        />
      )}
    </StackScreen>
  );
}
