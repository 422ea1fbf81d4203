import { z } from 'zod';
import { trackIdSchema } from '../tracks/schemas.js';

const LEDGER_REASONS = ['purchase', 'generate', 'refund'] as const;

const receiptSchema = z.string().min(1).max(65_536);

export const purchaseRequestSchema = z
  .object({ receipt: receiptSchema })
  .meta({ id: 'PurchaseRequest' });

export const unlockRequestSchema = z
  .object({ trackId: trackIdSchema, receipt: receiptSchema })
  .meta({ id: 'UnlockRequest' });

const ledgerEntrySchema = z
  .object({
    id: z.string(),
    delta: z.int(),
    reason: z.enum(LEDGER_REASONS).meta({ id: 'LedgerReason' }),
    jobId: z.string().nullable(),
    at: z.iso.datetime(),
  })
  .meta({ id: 'LedgerEntry' });

export const ledgerSchema = z
  .object({ entries: z.array(ledgerEntrySchema) })
  .meta({ id: 'Ledger' });

export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
export type UnlockRequest = z.infer<typeof unlockRequestSchema>;
