import type { AdministrationActions } from '@/models/administration-actions';
import { Button } from '@/ui/primitives/button';

type Props = { isGiven: boolean; actions: AdministrationActions };

/** The ways to record a dose that was given although "Given" is not available. */
export function AlreadyGivenButtons({ isGiven, actions: { options, showModal } }: Props) {
  return (
    <>
      {options.canSignUnderLapsedApproval && (
        <Button
          label="Given while approved? Sign it"
          variant="text"
          size="small"
          onPress={() => showModal('given')}
        />
      )}
      {options.canReport && (
        <Button
          label={isGiven ? 'Did you give it too? Report it' : 'Already given? Report it'}
          variant="text"
          size="small"
          onPress={() => showModal('report')}
        />
      )}
    </>
  );
}
