import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { receipts } from '../db/schema.js';
import { ApiError } from '../http/ApiError.js';

type Receipt = typeof receipts.$inferSelect & { userId: string };

export function isRedeemedByUser(
  database: Database,
  { type, transactionId, userId }: Receipt,
): boolean {
  const receipt = database
    .select()
    .from(receipts)
    .where(
      and(eq(receipts.type, type), eq(receipts.transactionId, transactionId)),
    )
    .get();
  return receipt?.userId === userId;
}

export function consumeReceipt(database: Database, receipt: Receipt): void {
  const { changes } = database
    .insert(receipts)
    .values(receipt)
    .onConflictDoNothing()
    .run();
  if (changes === 0) {
    throw new ApiError(
      'receipt_already_used',
      `Transaction ${receipt.transactionId} is already redeemed`,
    );
  }
}
