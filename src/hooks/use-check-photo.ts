import { skipToken } from '@reduxjs/toolkit/query';

import { useGetPhotoQuery } from '@/store/endpoints/double-checks';

export function useCheckPhoto(photoId: string | null) {
  const { currentData, isError, refetch } = useGetPhotoQuery(photoId ?? skipToken);
  return { uri: currentData, hasFailed: isError, retry: () => void refetch() };
}
