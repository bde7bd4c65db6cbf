import { useGoBack } from '@/hooks/use-go-back';
import { Button } from '@/ui/primitives/button';
import { PlainScreen } from '@/ui/primitives/plain-screen';
import { StateMessage } from '@/ui/primitives/state-message';

export default function NotFoundRoute() {
  const goBack = useGoBack();
  return (
    <PlainScreen footer={<Button label="Back to Roundwell" onPress={goBack} />}>
      <StateMessage
        isPlain
        illustration="search"
        title="This link does not work"
        message="It may be incomplete or out of date."
      />
    </PlainScreen>
  );
}
