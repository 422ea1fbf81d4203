import { z } from 'zod';

const optionalSetting = z
  .string()
  .optional()
  .transform(value => value || undefined);

/** The settings in `.env`, which react-native-config compiles into a debug build. */
export const buildConfigSchema = z.object({
  GOOGLE_IOS_CLIENT_ID: optionalSetting,
  GOOGLE_WEB_CLIENT_ID: optionalSetting,
  SENTRY_DSN: optionalSetting,
  SIGN_IN_WITH_APPLE: optionalSetting.pipe(z.stringbool().default(false)),
});

export type BuildConfig = z.infer<typeof buildConfigSchema>;

/** The settings in `.env.release`. */
export const releaseConfigSchema = buildConfigSchema.extend({
  API_URL: z
    .string()
    .startsWith('https://')
    .transform(url => url.replace(/\/+$/, '')),
});
