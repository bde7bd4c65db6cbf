import type { Profile, Schemas } from '@/models/api';

import { api } from '../api';
import { profileReceived } from '../slices/session';

export const { useCreateAccountRequestMutation, useUpdateProfileMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    createAccountRequest: build.mutation<
      Schemas['AccountRequestReceipt'],
      Schemas['AccountRequestForm']
    >({
      query: (data) => ({ method: 'POST', url: '/account-requests', data }),
    }),
    updateProfile: build.mutation<Profile, Schemas['ProfileUpdate']>({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      async onQueryStarted(_update, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) dispatch(profileReceived(result.data));
      },
    }),
  }),
});
