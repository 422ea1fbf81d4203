import { deleteUser } from '../../api/account';
import type { AccountServices } from '../createAccountServices';
import type { AppServices } from '../createAppServices';

/** Deletes the account on the server, and then its data on the phone. */
export async function deleteAccount(
  { apiClient, platform, session }: AppServices,
  { accountPath, library, dispose }: AccountServices,
): Promise<void> {
  await deleteUser(apiClient);
  try {
    dispose();
    for (const key of platform.keyValueStore.getKeys()) {
      if (key.startsWith(accountPath)) platform.keyValueStore.removeItem(key);
    }
    await library.eraseLocalData();
  } finally {
    await session.end();
  }
}
