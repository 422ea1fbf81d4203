import { userSchema } from '../auth/schemas.js';
import type { RouteDefinitions } from '../http/routeDefinition.js';
import { trackSchema } from '../tracks/schemas.js';
import {
  ledgerSchema,
  purchaseRequestSchema,
  unlockRequestSchema,
} from './schemas.js';

export const billingRoutes = {
  getLedger: {
    method: 'get',
    path: '/me/ledger',
    summary: 'List the last 500 changes to the credit balance, newest first',
    status: 200,
    response: ledgerSchema,
  },
  redeemPurchase: {
    method: 'post',
    path: '/purchases',
    summary: 'Redeem a store receipt; repeating it grants nothing more',
    body: purchaseRequestSchema,
    status: 200,
    response: userSchema,
    errorCodes: [
      'invalid_receipt',
      'receipt_already_used',
      'purchases_unavailable',
    ],
  },
  unlockTrack: {
    method: 'post',
    path: '/unlocks',
    summary: 'Unlock a curated track with the receipt of a rewarded video',
    body: unlockRequestSchema,
    status: 200,
    response: trackSchema,
    errorCodes: [
      'invalid_receipt',
      'not_found',
      'receipt_already_used',
      'rewards_unavailable',
    ],
  },
} as const satisfies RouteDefinitions;
