import { useRouter } from 'expo-router';

import { useSignIn } from '@/hooks/use-sign-in';
import { SignInView } from '@/ui/account/sign-in-view';

export default function SignInRoute() {
  const router = useRouter();
  const signIn = useSignIn();
  return <SignInView {...signIn} onRequestAccount={() => router.navigate('/request-account')} />;
}
