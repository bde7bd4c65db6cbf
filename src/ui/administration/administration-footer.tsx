import type { AdministrationActions } from '@/models/administration-actions';
import type { Administration } from '@/models/api';
import { Button } from '@/ui/primitives/button';

import { SigningButtons } from './signing-buttons';

type Props = {
  administration: Administration;
  actions: AdministrationActions;
  /** Undefined if the user may not correct this entry. */
  onCorrect?: () => void;
};

/** The screen's bottom actions, or undefined if the dose offers none. */
export function renderAdministrationFooter({ administration, actions, onCorrect }: Props) {
  if (actions.options.isSignable) return <SigningButtons actions={actions} />;

  const needsEffect =
    administration.isAsNeeded && administration.status === 'given' && !administration.effect;
  if (!needsEffect && !onCorrect) return undefined;
  return (
    <>
      {needsEffect && (
        <Button label="Note the effect" onPress={() => actions.showModal('effect')} />
      )}
      {onCorrect && (
        <Button
          label="Correct this entry"
          icon="edit"
          variant="secondary"
          size="medium"
          onPress={onCorrect}
        />
      )}
    </>
  );
}
