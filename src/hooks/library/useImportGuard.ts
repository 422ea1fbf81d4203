import { useNavigation } from '@react-navigation/native';
import { useToast } from '../../contexts/OverlayContext';
import { ERROR_MESSAGES } from '../../formatting/errorMessages';
import { useCurrentUser } from '../account/useCurrentUser';
import { useIsOnline } from '../useIsOnline';

/** Returns a function that is true when an import can start, and otherwise shows the user why not. */
export function useImportGuard(): () => boolean {
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { premium, freeSeparationsUsed, freeSeparationLimit } =
    useCurrentUser();

  return () => {
    const hasQuota = premium || freeSeparationsUsed < freeSeparationLimit;
    if (!isOnline) showToast(ERROR_MESSAGES.server_unreachable, 'offline');
    else if (!hasQuota) navigation.navigate('Store', { reason: 'quota' });
    return isOnline && hasQuota;
  };
}
