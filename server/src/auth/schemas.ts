import { z } from 'zod';

export const RESET_CODE_DIGIT_COUNT = 8;
const PLATFORM_PROVIDERS = ['apple', 'google'] as const;

export type PlatformProvider = (typeof PLATFORM_PROVIDERS)[number];

const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email())
  .meta({ id: 'Email', format: 'email' });

const newPasswordSchema = z
  .string()
  .min(8)
  .max(MAX_PASSWORD_LENGTH)
  .meta({ id: 'NewPassword' });

export const signUpRequestSchema = z
  .object({ email: emailSchema, password: newPasswordSchema })
  .meta({ id: 'SignUpRequest' });

export const signInRequestSchema = z
  .object({
    email: emailSchema,
    password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
  })
  .meta({ id: 'SignInRequest' });

export const platformSignInRequestSchema = z
  .object({
    provider: z.enum(PLATFORM_PROVIDERS),
    identityToken: z.string().min(1).max(8192),
  })
  .meta({ id: 'PlatformSignInRequest' });

export const passwordResetRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'PasswordResetRequest' });

export const passwordResetConfirmationSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .trim()
      .length(RESET_CODE_DIGIT_COUNT)
      .regex(/^\d+$/)
      .meta({ id: 'ResetCode' }),
    password: newPasswordSchema,
  })
  .meta({ id: 'PasswordResetConfirmation' });

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    premium: z.boolean(),
    premiumUntil: z.iso.datetime().nullable(),
    credits: z.int(),
    freeSeparationsUsed: z.int(),
    freeSeparationLimit: z.int(),
    periodStart: z.iso.date().describe('First day of the current UTC month.'),
  })
  .meta({ id: 'User' });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type Credentials = z.infer<typeof signInRequestSchema>;
export type PasswordResetConfirmation = z.infer<
  typeof passwordResetConfirmationSchema
>;
export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;
