import { SkeletonList } from '@/ui/primitives/skeleton-list';
import { StateMessage } from '@/ui/primitives/state-message';

type Props = {
  cause: 'loading' | 'offline' | 'failed' | 'empty';
  /** What the screen would show of the patients' records. */
  subject?: 'patients' | 'double checks';
  onRetry: () => Promise<void>;
  /** Given only to a user who may link patients. */
  onLinkPatient?: () => void;
};

export function NoPatientsState({ cause, subject = 'patients', onRetry, onLinkPatient }: Props) {
  if (cause === 'loading') {
    return <SkeletonList accessibilityLabel={`Loading ${subject}`} rowCount={6} />;
  }
  if (cause === 'empty') {
    return (
      <StateMessage
        illustration="patients"
        title="No patients linked to your team yet."
        message={
          onLinkPatient
            ? 'Link a patient with their care number.'
            : 'Your team coordinator can link them by care number.'
        }
        action={onLinkPatient && { label: 'Link patient', icon: 'add', onPress: onLinkPatient }}
      />
    );
  }
  return (
    <StateMessage
      illustration={cause === 'offline' ? 'offline' : 'error'}
      title={`Your ${subject} could not be loaded`}
      message={
        cause === 'offline'
          ? 'Check your connection, then try again.'
          : 'If this keeps happening, tell your team coordinator.'
      }
      action={{ label: 'Try again', icon: 'retry', onPress: onRetry }}
    />
  );
}
