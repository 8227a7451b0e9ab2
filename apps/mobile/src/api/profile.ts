import { userEndpoints, type User } from '@escape-room/contract';
import { useAccount } from '../session/sessionContext';
import { useApiQuery, type ApiQueryResult } from './useApiQuery';

export function useProfileQuery(): ApiQueryResult<User> {
  return useApiQuery(userEndpoints.getProfile, {});
}

/** Returns the latest known profile at once, and refreshes it. For the id alone, use useUserId. */
export function useProfile(): User {
  const { initialUser } = useAccount();
  return useProfileQuery().data ?? initialUser;
}
