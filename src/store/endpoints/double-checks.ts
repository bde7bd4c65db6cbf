import type { DoubleCheck, Schemas } from '@/models/api';
import { encodeBase64 } from '@/services/base64';

import { api } from '../api';

function toJpegDataUri(body: ArrayBuffer): string {
  return `data:image/jpeg;base64,${encodeBase64(new Uint8Array(body))}`;
}

export const {
  useListCheckersQuery,
  useRequestDoubleCheckMutation,
  useDecideDoubleCheckMutation,
  useWithdrawDoubleCheckMutation,
  useUploadPhotoMutation,
  useGetPhotoQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listCheckers: build.query<Schemas['CheckerResponse'][], string>({
      query: (administrationId) => ({ url: `/administrations/${administrationId}/checkers` }),
      providesTags: ['Checkers'],
    }),
    requestDoubleCheck: build.mutation<DoubleCheck, Schemas['DoubleCheckRequest']>({
      query: (data) => ({ method: 'POST', url: '/double-checks', data }),
      // The usual cause of a refusal is a checker who has gone off duty.
      invalidatesTags: (_check, error) => (error ? ['Checkers'] : []),
    }),
    decideDoubleCheck: build.mutation<DoubleCheck, Schemas['DecisionRequest'] & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/double-checks/${id}/decide`, data }),
    }),
    withdrawDoubleCheck: build.mutation<DoubleCheck, string>({
      query: (id) => ({ method: 'POST', url: `/double-checks/${id}/withdraw` }),
    }),
    uploadPhoto: build.mutation<Schemas['PhotoReceipt'], { administrationId: string; file: Blob }>({
      query: ({ administrationId, file }) => {
        const data = new FormData();
        data.append('file', file);
        // Android's networking refuses a FormData body under any other content type.
        const headers = { 'Content-Type': 'multipart/form-data' };
        return {
          method: 'POST',
          url: `/administrations/${administrationId}/photos`,
          data,
          headers,
        };
      },
    }),
    // A data URI, because an image that is loaded by address would enter the phone's disk cache.
    getPhoto: build.query<string, string>({
      query: (photoId) => ({ url: `/photos/${photoId}`, responseType: 'arraybuffer' }),
      transformResponse: toJpegDataUri,
      keepUnusedDataFor: 0,
    }),
  }),
});
