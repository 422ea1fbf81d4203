import type { AppContext } from '../context.js';
import type { ApiRouter } from '../http/ApiRouter.js';
import { deleteAccount } from '../tracks/deletion.js';
import { confirmPasswordReset, requestPasswordReset } from './passwordReset.js';
import { signIn, signUp } from './passwords.js';
import { authRoutes } from './routes.js';
import { createSession, revokeSession } from './sessions.js';
import { getUser, upsertPlatformUser } from './users.js';

export function addAuthRoutes(router: ApiRouter, context: AppContext): void {
  const { database, identityVerifier } = context;

  router.addRoute(authRoutes.signUp, ({ body }) => signUp(database, body));
  router.addRoute(authRoutes.signIn, ({ body }) => signIn(database, body));
  router.addRoute(authRoutes.signInWithPlatform, async ({ body }) => {
    const identity = await identityVerifier.verifyIdentity(
      body.provider,
      body.identityToken,
    );
    return createSession(database, upsertPlatformUser(database, identity).id);
  });
  router.addRoute(authRoutes.requestPasswordReset, ({ body }) =>
    requestPasswordReset(context, body.email),
  );
  router.addRoute(authRoutes.confirmPasswordReset, ({ body }) =>
    confirmPasswordReset(database, body),
  );
  router.addRoute(authRoutes.signOut, ({ tokenHash }) =>
    revokeSession(database, tokenHash),
  );
  router.addRoute(authRoutes.getMe, ({ userId }) => getUser(database, userId));
  router.addRoute(authRoutes.deleteMe, ({ userId }) =>
    deleteAccount(context, userId),
  );
}
