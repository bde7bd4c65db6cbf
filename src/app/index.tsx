import { Redirect } from 'expo-router';

import { useSessionStatus } from '@/hooks/use-session-status';

export default function IndexRoute() {
  return <Redirect href={useSessionStatus() === 'signedIn' ? '/patients' : '/sign-in'} />;
}
