import { Button } from '@/ui/primitives/button';
import { PlainScreen } from '@/ui/primitives/plain-screen';
import { StateMessage } from '@/ui/primitives/state-message';

type Props = { onRetry: () => unknown; onBack?: () => void };

export function CrashView({ onRetry, onBack }: Props) {
  const footer = (
    <>
      <Button label="Try again" icon="retry" onPress={onRetry} />
      {onBack && <Button label="Go back" variant="text" size="medium" onPress={onBack} />}
    </>
  );
  return (
    <PlainScreen footer={footer}>
      <StateMessage
        isPlain
        illustration="error"
        title="Something went wrong"
        message="Records that you saved are kept. If this happens again, tell your team coordinator."
      />
    </PlainScreen>
  );
}
