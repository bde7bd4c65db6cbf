import { useWindowDimensions } from 'react-native';

import { describeStoredRecords } from '@/models/connection-notice';
import { SIGN_OUT_EXPLANATIONS, type SignOutReason } from '@/models/sign-out-reason';
import { Illustration } from '@/ui/illustrations/illustration';
import { AppText } from '@/ui/primitives/app-text';
import { Banner } from '@/ui/primitives/banner';
import { Button } from '@/ui/primitives/button';
import { Column } from '@/ui/primitives/flex';
import { PlainScreen } from '@/ui/primitives/plain-screen';

type Props = {
  isOnline: boolean;
  isSigningIn: boolean;
  hasFailed: boolean;
  signOutReason: SignOutReason | null;
  storedRecordCount: number;
  onSignIn: () => unknown;
  onRequestAccount: () => void;
};

export function SignInView(props: Props) {
  const { isOnline, isSigningIn, hasFailed, signOutReason, storedRecordCount } = props;
  const { height } = useWindowDimensions();
  const explanation = signOutReason && SIGN_OUT_EXPLANATIONS[signOutReason];
  const storedRecords = describeStoredRecords(storedRecordCount);
  const hasNotice = !!explanation || storedRecordCount > 0 || !isOnline;

  const footer = (
    <>
      {hasFailed && <Banner tone="danger" title="Sign-in failed, try again." />}
      <Button label="Sign in" isLoading={isSigningIn} onPress={props.onSignIn} />
      <Button
        label="Request account"
        variant="text"
        size="medium"
        onPress={props.onRequestAccount}
      />
    </>
  );

  return (
    <PlainScreen footer={footer}>
      <Column gap="xxl">
        <Illustration name="signIn" scale={Math.min(1, height / (hasNotice ? 1400 : 780))} />
        <Column gap="sm">
          <AppText variant="label" color="accent" align="center">
            Roundwell
          </AppText>
          <AppText role="heading" variant="display" align="center">
            {'Every dose,\nsigned and checked.'}
          </AppText>
          {!hasNotice && (
            <AppText color="textSecondary" align="center">
              Medication rounds and anticoagulation care for your whole team.
            </AppText>
          )}
        </Column>
        {hasNotice && (
          <Column gap="sm">
            {storedRecordCount > 0 && (
              <Banner
                tone="warning"
                icon="unsent"
                title={storedRecords.title}
                message={storedRecords.body}
              />
            )}
            {!isOnline && (
              <Banner
                tone="warning"
                icon="offline"
                title="You are offline"
                message="Signing in needs a connection."
              />
            )}
            {!!explanation && !hasFailed && (
              <Banner tone="info" icon="locked" title="You were signed out" message={explanation} />
            )}
          </Column>
        )}
      </Column>
    </PlainScreen>
  );
}
