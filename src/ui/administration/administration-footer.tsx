import type { AdministrationActions } from '@/models/administration-actions';
import type { Administration } from '@/models/api';
import { formatAdministrationDose, formatDoseTitle } from '@/models/dose-format';
import { AppText } from '@/ui/primitives/app-text';
import { Button } from '@/ui/primitives/button';

import { SigningButtons } from './signing-buttons';

type Props = {
  administration: Administration;
  actions: AdministrationActions;
  /** Warnings can push the dose out of view, so it is then repeated above the buttons. */
  hasWarnings: boolean;
  /** Undefined if the user may not correct this entry. */
  onCorrect?: () => void;
};

/** The screen's bottom actions, or undefined if the dose offers none. */
export function renderAdministrationFooter({
  administration,
  actions,
  hasWarnings,
  onCorrect,
}: Props) {
  if (actions.options.isSignable) {
    return (
      <>
        {hasWarnings && (
          <AppText variant="captionStrong" align="center">
            {`${formatDoseTitle(administration)} · ${formatAdministrationDose(administration)}`}
          </AppText>
        )}
        <SigningButtons actions={actions} />
      </>
    );
  }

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
