import {
  StackActions,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import { useState } from 'react';
import type { ApiClient } from '../../api/ApiClient';
import type { Session } from '../../api/generated/types.gen';
import { useAppServices } from '../../contexts/AppServicesContext';
import { getErrorMessage } from '../../formatting/errorMessages';

/** Resolves to null when it ends without a session, as when the user cancels. */
type AuthRequest = (apiClient: ApiClient) => Promise<Session | null>;

/** Runs one authentication request at a time and starts the session that it returns. */
export function useSignIn() {
  const { apiClient, platform, session } = useAppServices();
  const navigation = useNavigation();
  const signInScreenCount = useNavigationState(
    ({ routes }) =>
      routes.length - routes.findIndex(({ name }) => name === 'SignIn'),
  );
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submitRequest(request: AuthRequest): Promise<void> {
    if (isPending) return;
    setIsPending(true);
    setErrorMessage(null);
    try {
      const response = await request(apiClient);
      if (!response) return;
      const previousUser = session.store.getState().user;
      await session.start(response);
      // Another account gets a new navigator; the same account returns to the screen it came from.
      if (previousUser?.id === response.user.id) {
        navigation.dispatch(StackActions.pop(signInScreenCount));
      }
    } catch (error) {
      platform.device.playHaptic('error');
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsPending(false);
    }
  }

  return {
    submitRequest,
    isPending,
    errorMessage,
    clearError: () => setErrorMessage(null),
  };
}
