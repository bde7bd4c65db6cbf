export type SignOutReason = 'requested' | 'idle' | 'tokenRejected';

/** What the sign-in screen says about a sign-out that the user did not ask for. */
export const SIGN_OUT_EXPLANATIONS: Record<SignOutReason, string | null> = {
  requested: null,
  idle: 'The app was not used for 15 minutes.',
  tokenRejected: 'Your session ended. Sign in again to continue.',
};
