import { useState } from 'react';

import { AppText } from '@/ui/primitives/app-text';
import { Banner } from '@/ui/primitives/banner';
import { Button } from '@/ui/primitives/button';

export type Retraction = {
  isAllowed: boolean;
  /** False offline and until the server has the measurement. */
  isAvailable: boolean;
  isLoading: boolean;
  errorText: string | null;
  retract: () => void;
};

type Props = { valueLabel: string; retraction: Retraction };

export function RetractionActions({ valueLabel, retraction }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRetraction() {
    setIsConfirming(false);
    retraction.retract();
  }

  if (isConfirming) {
    // Cancel takes the position of the first button, so that a double tap retracts nothing.
    return (
      <>
        <Banner
          tone="danger"
          title={`Retract ${valueLabel}?`}
          message="The anticoagulation service is told, and advice based on this value stops supplying doses. This cannot be undone."
        />
        <Button label="Retract" variant="destructive" onPress={confirmRetraction} />
        <Button label="Cancel" variant="secondary" onPress={() => setIsConfirming(false)} />
      </>
    );
  }

  return (
    <>
      {!retraction.isAvailable && (
        <AppText variant="caption" color="textSecondary" align="center">
          Retracting needs a connection.
        </AppText>
      )}
      <Button
        label="Wrong patient? Retract"
        variant="danger"
        isDisabled={!retraction.isAvailable}
        isLoading={retraction.isLoading}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
}
