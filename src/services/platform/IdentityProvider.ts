export interface IdentityProvider {
  name: 'apple' | 'google';
  /** Shows the platform's sign-in sheet. Resolves to null when the user cancels. */
  requestIdentityToken(): Promise<string | null>;
}
