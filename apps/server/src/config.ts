import { createPrivateKey } from "node:crypto"

import { APP_REDIRECT_URI } from "@loftline/api-contract"
import { z } from "zod"

type Environment = Record<string, string | undefined>

function createListSchema(itemSchema: z.ZodType<string, string>, defaultItems: string[] = []) {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema))
    .default(defaultItems)
}

const httpUrlSchema = z.url({ protocol: /^https?$/ })

const databaseSchema = z.object({
  DATABASE_URL: z
    .string("Expected a postgres:// address")
    .regex(/^postgres(ql)?:\/\//, "Expected a postgres:// address"),
})

const serverSchema = databaseSchema.extend({
  HOST: z.string().default("0.0.0.0"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  CORS_ORIGINS: createListSchema(httpUrlSchema.transform((url) => new URL(url).origin)),
  REDIRECT_URIS: createListSchema(z.url(), [APP_REDIRECT_URI]),
  TRUST_PROXY: createListSchema(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "Expected an IP address or a CIDR range"),
  ),
})

const providerSchema = z.object({
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, "")),
})

const googleSchema = providerSchema.extend({
  GOOGLE_CLIENT_ID: z.string(),
  GOOGLE_CLIENT_SECRET: z.string(),
})

const microsoftSchema = providerSchema.extend({
  MICROSOFT_CLIENT_ID: z.string(),
  MICROSOFT_CLIENT_SECRET: z.string(),
})

const appleSchema = providerSchema.extend({
  APPLE_CLIENT_ID: z.string(),
  APPLE_BUNDLE_ID: z.string().default("app.loftline"),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: z.string().transform((pem, context) => {
    try {
      return createPrivateKey(pem.replaceAll("\\n", "\n"))
    } catch {
      context.addIssue("Expected the PEM text of the .p8 key file")
      return z.NEVER
    }
  }),
  TOKEN_ENCRYPTION_KEY: z
    .base64()
    .transform((text) => Buffer.from(text, "base64"))
    .refine((key) => key.length === 32, "Expected 32 bytes in base64"),
})

export type AppleConfig = z.infer<typeof appleSchema>
export type Config = ReturnType<typeof loadConfig>

/** An empty variable counts as unset. The error names variables and never their values. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
    ),
  )
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`)
  return result.data
}

export function loadDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL
}

/** A provider's client ID enables it, and makes its other variables required. */
export function loadConfig(environment: Environment) {
  const parseProvider = <Output>(schema: z.ZodType<Output>, clientIdName: string) =>
    environment[clientIdName] ? parseEnvironment(schema, environment) : undefined
  return {
    ...parseEnvironment(serverSchema, environment),
    apple: parseProvider(appleSchema, "APPLE_CLIENT_ID"),
    google: parseProvider(googleSchema, "GOOGLE_CLIENT_ID"),
    microsoft: parseProvider(microsoftSchema, "MICROSOFT_CLIENT_ID"),
  }
}
