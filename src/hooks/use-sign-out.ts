import { useState } from 'react';

import { signOut } from '@/store/authentication';

import { useAppDispatch } from './use-store';

type SignOut = {
  askToSignOut(): void;
  dialog: { isVisible: boolean; onConfirm(): Promise<void>; onCancel(): void };
};

export function useSignOut(): SignOut {
  const dispatch = useAppDispatch();
  const [isVisible, setIsVisible] = useState(false);
  return {
    askToSignOut: () => setIsVisible(true),
    dialog: {
      isVisible,
      onConfirm: () => dispatch(signOut()),
      onCancel: () => setIsVisible(false),
    },
  };
}
