import { useQuery } from '@tanstack/react-query';
import { fetchUser, USER_QUERY_KEY } from '../../api/account';
import type { User } from '../../api/generated/types.gen';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { useAppServices } from '../../contexts/AppServicesContext';

/** Returns the signed-in account; when offline, as it was last fetched. */
export function useCurrentUser(): User {
  const { apiClient, session } = useAppServices();
  const { initialUser } = useAccountServices();
  return useQuery({
    queryKey: USER_QUERY_KEY,
    initialData: initialUser,
    async queryFn() {
      const user = await fetchUser(apiClient);
      session.updateUser(user);
      return user;
    },
  }).data;
}
