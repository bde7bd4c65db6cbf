import { Button } from '@/ui/primitives/button';
import { PlainScreen } from '@/ui/primitives/plain-screen';
import { StateMessage } from '@/ui/primitives/state-message';

export function CrashView({ onRetry }: { onRetry: () => unknown }) {
  return (
    <PlainScreen footer={<Button label="Try again" icon="retry" onPress={onRetry} />}>
      <StateMessage
        isPlain
        illustration="error"
        title="Something went wrong"
        message="Records that you saved are kept. If this happens again, tell your team coordinator."
      />
    </PlainScreen>
  );
}
