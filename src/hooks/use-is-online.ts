import { useAppSelector } from './use-store';

/** False without a network, and on a network that does not reach the server. */
export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connection.isOnline);
}
