import type { AdministrationActions } from '@/models/administration-actions';
import { Button } from '@/ui/primitives/button';
import { ButtonRow } from '@/ui/primitives/button-row';

export function SigningButtons({ actions }: { actions: AdministrationActions }) {
  const { canGive, needsDose, postponeRange } = actions.options;
  return (
    <>
      <Button
        label="Given"
        icon={canGive ? 'check' : 'locked'}
        variant={needsDose ? 'tonal' : 'primary'}
        isDisabled={!canGive}
        ignoresRepeatedTap
        onPress={actions.startGiven}
      />
      <ButtonRow>
        <Button
          label="Not given"
          variant="secondary"
          size="medium"
          onPress={() => actions.showModal('notGiven')}
        />
        {postponeRange && (
          <Button
            label="Postpone"
            variant="secondary"
            size="medium"
            onPress={() => actions.showModal('postpone')}
          />
        )}
      </ButtonRow>
    </>
  );
}
