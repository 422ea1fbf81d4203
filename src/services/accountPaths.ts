/** Returns the prefix of every file path and storage key that belongs to `userId`. */
export function getAccountPath(userId: string): string {
  return `accounts/${userId}`;
}
