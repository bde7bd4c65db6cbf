import { useRouter, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { useSessionStatus } from '@/hooks/use-session-status';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { routeRequested } from '@/store/slices/session';

import { usePushRegistration } from './use-push-registration';
import { useSyncTriggers } from './use-sync-triggers';

function ActiveSession({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const requestedRoute = useAppSelector((state) => state.session.requestedRoute);
  useSyncTriggers();
  usePushRegistration();

  useEffect(() => {
    if (!requestedRoute) return;
    dispatch(routeRequested(null));
    router.navigate(requestedRoute);
  }, [dispatch, router, requestedRoute]);

  return children;
}

function SignInRedirect({ shouldKeepRoute }: { shouldKeepRoute: boolean }) {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const [route] = useState(useUnstableGlobalHref());

  useEffect(() => {
    if (shouldKeepRoute) dispatch(routeRequested(route));
    router.dismissTo('/sign-in');
  }, [dispatch, router, route, shouldKeepRoute]);

  return null;
}

/**
 * Renders its routes only for a signed-in user. A link that arrives while signed out opens after
 * sign-in. The screen on which a session ended does not, because the next user may be a colleague.
 */
export function SessionGate({ children }: PropsWithChildren) {
  const isSignedIn = useSessionStatus() === 'signedIn';
  const [wasSignedInOnMount] = useState(isSignedIn);
  if (!isSignedIn) return <SignInRedirect shouldKeepRoute={!wasSignedInOnMount} />;
  return <ActiveSession>{children}</ActiveSession>;
}
