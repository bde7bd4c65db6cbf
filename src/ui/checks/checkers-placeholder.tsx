import { Button } from '@/ui/primitives/button';
import { SkeletonList } from '@/ui/primitives/skeleton-list';
import { StateMessage } from '@/ui/primitives/state-message';

type Props = {
  isLoaded: boolean;
  errorText: string | undefined;
  onRetry: () => void;
  onCallCoordinator?: () => void;
};

const NOBODY_ON_DUTY_TEXT =
  'This dose can’t be signed as given without a double check. Your coordinator can find someone to go on duty.';

/** Shown while there is no colleague to choose: loading, failed, or nobody on duty. */
export function CheckersPlaceholder({ isLoaded, errorText, onRetry, onCallCoordinator }: Props) {
  if (!isLoaded && !errorText) {
    return <SkeletonList rowCount={2} accessibilityLabel="Loading colleagues on duty" />;
  }
  return (
    <StateMessage
      illustration={errorText ? 'error' : 'offDuty'}
      title={errorText ? 'Colleagues could not be loaded' : 'No colleague is on duty'}
      message={errorText ?? NOBODY_ON_DUTY_TEXT}
      action={
        onCallCoordinator && {
          label: 'Call the coordinator',
          icon: 'call',
          onPress: onCallCoordinator,
        }
      }
    >
      <Button label="Try again" variant="secondary" size="medium" onPress={onRetry} />
    </StateMessage>
  );
}
