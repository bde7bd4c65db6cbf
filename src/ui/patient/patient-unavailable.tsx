import { SkeletonList } from '@/ui/primitives/skeleton-list';
import { StackScreen } from '@/ui/primitives/stack-screen';
import { StateMessage } from '@/ui/primitives/state-message';

type Props = { onBack: () => void; isLoading?: boolean };

/** Replaces a patient's screen while that patient's record is not on the phone. */
export function PatientUnavailable({ onBack, isLoading }: Props) {
  return (
    <StackScreen onBack={onBack}>
      {isLoading ? (
        <SkeletonList accessibilityLabel="Loading patient" />
      ) : (
        <StateMessage
          illustration="search"
          title="This patient is not available"
          message="They may no longer be linked to your team."
          action={{ label: 'Go back', onPress: onBack }}
        />
      )}
    </StackScreen>
  );
}
