import { useRef } from 'react';

import { INVALID_EMAIL_TEXT, type AccountRequestValues } from '@/models/account-request';
import { toApiFailure } from '@/models/api-failure';
import { getErrorText } from '@/models/error-text';
import { createId } from '@/services/ids';
import { useCreateAccountRequestMutation } from '@/store/endpoints/account';

type AccountRequest = {
  /** The address of the request that was sent, or null before that. */
  sentEmail: string | null;
  errorText: string | null;
  /** Resolves to the fields that the server refused, each with its text. */
  send(values: AccountRequestValues): Promise<Partial<AccountRequestValues>>;
};

export function useAccountRequest(): AccountRequest {
  const [createAccountRequest, { isSuccess, error, originalArgs }] =
    useCreateAccountRequestMutation();
  const idsByContent = useRef(new Map<string, string>());

  async function send(values: AccountRequestValues): Promise<Partial<AccountRequestValues>> {
    // Repeating the same values after a lost response must not mail the administrator twice.
    const content = JSON.stringify(values);
    const id = idsByContent.current.get(content) ?? createId();
    idsByContent.current.set(content, id);

    const result = await createAccountRequest({ id, ...values });
    const isEmailRefused = toApiFailure(result.error).errors.some(({ field }) => field === 'email');
    return isEmailRefused ? { email: INVALID_EMAIL_TEXT } : {};
  }

  return {
    sentEmail: isSuccess ? (originalArgs?.email ?? null) : null,
    errorText: error ? getErrorText(error) : null,
    send,
  };
}
