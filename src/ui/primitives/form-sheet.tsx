import type { ComponentProps } from 'react';

import { BottomSheet } from './bottom-sheet';
import { Button } from './button';

type Props = Omit<ComponentProps<typeof BottomSheet>, 'footer'> & {
  form: { handleSubmit(): Promise<void>; reset(): void };
  submitButton: Omit<ComponentProps<typeof Button>, 'onPress'>;
};

/** A sheet that submits `form`, and resets it once hidden. */
export function FormSheet({ form, submitButton, onHidden, ...sheet }: Props) {
  return (
    <BottomSheet
      {...sheet}
      onHidden={() => {
        form.reset();
        onHidden?.();
      }}
      // The sheet stays on screen while it slides away, and must not submit a second time.
      footer={<Button {...submitButton} onPress={() => sheet.isVisible && form.handleSubmit()} />}
    />
  );
}
