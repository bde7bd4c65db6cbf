import { useState } from 'react';

import type { SignOutReason } from '@/models/sign-out-reason';
import { signIn } from '@/store/authentication';

import { useIsOnline } from './use-is-online';
import { useAppDispatch, useAppSelector } from './use-store';

type SignIn = {
  isOnline: boolean;
  isSigningIn: boolean;
  hasFailed: boolean;
  signOutReason: SignOutReason | null;
  storedRecordCount: number;
  onSignIn(): Promise<void>;
};

export function useSignIn(): SignIn {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<'idle' | 'signingIn' | 'failed'>('idle');

  async function onSignIn(): Promise<void> {
    setStatus('signingIn');
    try {
      await dispatch(signIn());
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return {
    isOnline: useIsOnline(),
    isSigningIn: status === 'signingIn',
    hasFailed: status === 'failed',
    signOutReason: useAppSelector((state) => state.session.signOutReason),
    storedRecordCount: useAppSelector((state) => state.session.storedRecordCount),
    onSignIn,
  };
}
