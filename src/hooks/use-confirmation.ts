import { useRef, useState } from 'react';

/**
 * Asks one question at a time in a dialog. The answer arrives after the dialog has closed, because
 * iOS can neither present another modal nor remove the screen before that.
 */
export function useConfirmation<Question>() {
  const [question, setQuestion] = useState<Question>();
  const [isVisible, setIsVisible] = useState(false);
  const pending = useRef<{ isConfirmed: boolean; resolve(isConfirmed: boolean): void }>(undefined);

  function askQuestion(nextQuestion: Question): Promise<boolean> {
    setQuestion(nextQuestion);
    setIsVisible(true);
    return new Promise((resolve) => {
      pending.current = { isConfirmed: false, resolve };
    });
  }

  function closeDialog(isConfirmed: boolean) {
    // A touch on the backdrop while the dialog fades out must not change the answer.
    if (!isVisible) return;
    if (pending.current) pending.current.isConfirmed = isConfirmed;
    setIsVisible(false);
  }

  const dialog = question && {
    ...question,
    isVisible,
    onConfirm: () => closeDialog(true),
    onCancel: () => closeDialog(false),
    onHidden: () => pending.current?.resolve(pending.current.isConfirmed),
  };
  return { askQuestion, dialog };
}
