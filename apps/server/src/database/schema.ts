import type { CloudResult, ProviderId, ProviderStartQuery, User } from "@loftline/api-contract"
import {
  bigint,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core"

const createTimestampColumn = () => timestamp({ withTimezone: true, precision: 3 }).notNull()

/** Deleting a user cascades through this column to every row that the user owns. */
const createOwnerColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" })

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    provider: text().$type<User["provider"]>().notNull(),
    /** The provider's `sub` claim, or the normalized address of a password account. */
    subject: text().notNull(),
    email: text(),
    passwordHash: text(),
    recoveryCodeHash: text(),
    createdAt: createTimestampColumn().defaultNow(),
  },
  (table) => [unique().on(table.provider, table.subject)],
)

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: createOwnerColumn(),
    expiresAt: createTimestampColumn(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
)

export const cloudResults = pgTable(
  "cloud_results",
  {
    id: text().primaryKey(),
    userId: createOwnerColumn(),
    createdAt: createTimestampColumn(),
    summary: json().$type<CloudResult["summary"]>().notNull(),
  },
  (table) => [index().on(table.userId)],
)

/** Provider sign-ins between the start route and the callback. */
export const authorizationRequests = pgTable("authorization_requests", {
  stateHash: text().primaryKey(),
  provider: text().$type<ProviderId>().notNull(),
  nonce: text().notNull(),
  codeVerifier: text().notNull(),
  appRequest: json().$type<ProviderStartQuery>().notNull(),
  expiresAt: createTimestampColumn(),
})

/** Provider sign-ins between the callback and the app's code exchange. */
export const signInCodes = pgTable("sign_in_codes", {
  codeHash: text().primaryKey(),
  userId: createOwnerColumn(),
  codeChallenge: text().notNull(),
  expiresAt: createTimestampColumn(),
})

/** Refresh tokens, kept only to be revoked when the account is deleted. */
export const appleGrants = pgTable(
  "apple_grants",
  { userId: createOwnerColumn(), clientId: text().notNull(), encryptedToken: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.clientId] })],
)

export const appleRevocations = pgTable("apple_revocations", {
  id: uuid().primaryKey().defaultRandom(),
  clientId: text().notNull(),
  encryptedToken: text().notNull(),
  attemptCount: integer().notNull().default(0),
  nextAttemptAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
})

/** rate-limiter-flexible requires these columns in this order. */
export const rateLimits = pgTable("rate_limits", {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
})
