import type { ComponentProps } from 'react';

import { NoPatientsState } from '@/ui/patient-list/no-patients-state';
import { StackScreen } from '@/ui/primitives/stack-screen';
import { StateMessage } from '@/ui/primitives/state-message';

type Props = {
  onBack: () => void;
  /** The state of the first download, if it may not have finished. */
  download?: ComponentProps<typeof NoPatientsState>;
};

/** Replaces a patient's screen while that patient's record is not on the phone. */
export function PatientUnavailable({ onBack, download }: Props) {
  return (
    <StackScreen onBack={onBack}>
      {download && download.cause !== 'empty' ? (
        <NoPatientsState {...download} />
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
