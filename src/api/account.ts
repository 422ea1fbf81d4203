import type { ApiClient } from './ApiClient';
import type { UnlockRequest } from './generated/types.gen';
import { zLedger, zTrack, zUser } from './generated/zod.gen';

/** Invalidate this key after anything that changes credits, Premium or the separation count. */
export const USER_QUERY_KEY = ['me'] as const;
export const LEDGER_QUERY_KEY = [...USER_QUERY_KEY, 'ledger'] as const;

export function fetchUser(client: ApiClient) {
  return client.fetchJson(zUser, { url: '/me' });
}

export async function deleteUser(client: ApiClient) {
  await client.sendRequest({ method: 'DELETE', url: '/me' });
}

export function fetchLedger(client: ApiClient) {
  return client.fetchJson(zLedger, { url: '/me/ledger' });
}

export function redeemPurchase(client: ApiClient, receipt: string) {
  return client.fetchJson(zUser, {
    method: 'POST',
    url: '/purchases',
    data: { receipt },
  });
}

export function unlockTrack(client: ApiClient, data: UnlockRequest) {
  return client.fetchJson(zTrack, { method: 'POST', url: '/unlocks', data });
}
