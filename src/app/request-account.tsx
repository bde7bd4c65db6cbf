import { useState } from 'react';

import { useAccountRequest } from '@/hooks/use-account-request';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useGoBack } from '@/hooks/use-go-back';
import { AccountRequestConfirmation } from '@/ui/account/account-request-confirmation';
import { AccountRequestForm } from '@/ui/account/account-request-form';
import { DiscardDialog } from '@/ui/primitives/discard-dialog';

export default function RequestAccountRoute() {
  const goBack = useGoBack();
  const { sentEmail, errorText, send } = useAccountRequest();
  const [hasInput, setHasInput] = useState(false);
  const { dialog } = useDiscardGuard(hasInput && sentEmail === null);

  if (sentEmail) return <AccountRequestConfirmation email={sentEmail} onDone={goBack} />;
  return (
    <>
      <AccountRequestForm
        errorText={errorText}
        onSend={send}
        onInputChange={setHasInput}
        onBack={goBack}
      />
      <DiscardDialog {...dialog} />
    </>
  );
}
