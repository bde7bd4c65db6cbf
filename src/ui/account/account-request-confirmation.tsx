import { Button } from '@/ui/primitives/button';
import { PlainScreen } from '@/ui/primitives/plain-screen';
import { StateMessage } from '@/ui/primitives/state-message';

type Props = { email: string; onDone: () => void };

export function AccountRequestConfirmation({ email, onDone }: Props) {
  return (
    <PlainScreen footer={<Button label="Back to sign-in" onPress={onDone} />}>
      <StateMessage
        isPlain
        illustration="mailSent"
        title="Request sent"
        message={`Your employer’s administrator will get in touch at ${email}.`}
      />
    </PlainScreen>
  );
}
