import { z } from "zod"

export const PROVIDER_IDS = ["apple", "google", "microsoft"] as const
export const PASSWORD_LENGTH = { min: 8, max: 128 } as const
export const APP_REDIRECT_URI = "app.loftline://sign-in"
/** The `error` of the redirect to the app when the user declines at the provider. */
export const SIGN_IN_CANCELLED = "cancelled"

/** Crockford's base 32, which omits I, L, O and U. 28 characters hold 140 bits. */
export const RECOVERY_CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
export const RECOVERY_CODE_LENGTH = 28

export const providerIdSchema = z.enum(PROVIDER_IDS)

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email())

const passwordSchema = z
  .string()
  .max(PASSWORD_LENGTH.max)
  .refine((password) => !password.includes("\0"), "Must not contain a NUL character")

const newPasswordSchema = passwordSchema.min(PASSWORD_LENGTH.min)

/** Ignores case, spaces and dashes, and reads the letters that resemble 0 and 1 as those digits. */
export const recoveryCodeSchema = z
  .string()
  .toUpperCase()
  .overwrite((code) =>
    code
      .replace(/[\s\u2010-\u2015-]/g, "")
      .replace(/O/g, "0")
      .replace(/[IL]/g, "1"),
  )
  .pipe(z.string().regex(new RegExp(`^[${RECOVERY_CODE_ALPHABET}]{${RECOVERY_CODE_LENGTH}}$`)))

export const emailAuthRequestSchema = z.discriminatedUnion("mode", [
  z.object({ mode: z.literal("signIn"), email: emailSchema, password: passwordSchema.min(1) }),
  z.object({ mode: z.literal("signUp"), email: emailSchema, password: newPasswordSchema }),
  z.object({
    mode: z.literal("recover"),
    email: emailSchema,
    recoveryCode: recoveryCodeSchema,
    password: newPasswordSchema,
  }),
])

const createUrlSafeSchema = (minLength: number, maxLength: number) =>
  z
    .string()
    .min(minLength)
    .max(maxLength)
    .regex(/^[\w.~-]*$/)

export const providerStartQuerySchema = z.object({
  redirectUri: z.string(),
  state: createUrlSafeSchema(16, 128),
  codeChallenge: createUrlSafeSchema(43, 43).describe("base64url(SHA-256(codeVerifier))"),
})

/** The provider's authorization response, whose other parameters the OpenID client validates. */
export const providerCallbackSchema = z.object({ state: z.string() }).catchall(z.string())

export const providerAuthRequestSchema = z.union([
  z.object({ code: createUrlSafeSchema(1, 128), codeVerifier: createUrlSafeSchema(43, 128) }),
  z.object({
    appleAuthorizationCode: createUrlSafeSchema(1, 1024),
    nonce: createUrlSafeSchema(16, 128),
  }),
])

export const userSchema = z.object({
  id: z.uuid(),
  provider: z.enum(["email", ...PROVIDER_IDS]),
  email: z.string().nullable().describe("Unverified, and `null` if the provider gave none."),
  createdAt: z.iso.datetime(),
})

export const sessionSchema = z.object({ token: createUrlSafeSchema(1, 128), user: userSchema })

export const authResponseSchema = sessionSchema.extend({
  recoveryCode: z.string().optional().describe("Returned once, on sign-up and on recovery."),
})

export type ProviderId = z.infer<typeof providerIdSchema>
export type EmailAuthRequest = z.infer<typeof emailAuthRequestSchema>
export type ProviderStartQuery = z.infer<typeof providerStartQuerySchema>
export type ProviderCallback = z.infer<typeof providerCallbackSchema>
export type ProviderAuthRequest = z.infer<typeof providerAuthRequestSchema>
export type User = z.infer<typeof userSchema>
export type Session = z.infer<typeof sessionSchema>
export type AuthResponse = z.infer<typeof authResponseSchema>
