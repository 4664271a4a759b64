import type { Session, User } from "@loftline/api-contract"
import { and, eq, gt, type Placeholder, sql } from "drizzle-orm"
import type { FastifyRequest } from "fastify"

import { generateSecret, hashSecret } from "./secrets"
import { getFutureTimestamp, type Queryable } from "../database/connection"
import { sessions, users } from "../database/schema"
import { ApiError } from "../http/errors"

const SESSION_LIFETIME_SECONDS = 90 * 24 * 60 * 60

type UserRow = typeof users.$inferSelect

function serializeUser({ id, provider, email, createdAt }: UserRow): User {
  return { id, provider, email, createdAt: createdAt.toISOString() }
}

export function createInvalidTokenError(): ApiError {
  return new ApiError("invalidToken", "The bearer token is missing, unknown or expired")
}

export function getBearerTokenHash(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1]
  if (!token) throw createInvalidTokenError()
  return hashSecret(token)
}

export function matchActiveSession(tokenHash: string | Placeholder) {
  return and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, sql`now()`))
}

export async function createSession(database: Queryable, user: UserRow): Promise<Session> {
  const token = generateSecret()
  await database.insert(sessions).values({
    tokenHash: hashSecret(token),
    userId: user.id,
    expiresAt: getFutureTimestamp(SESSION_LIFETIME_SECONDS),
  })
  return { token, user: serializeUser(user) }
}

export async function getSessionUser(database: Queryable, tokenHash: string): Promise<User> {
  const [row] = await database
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(matchActiveSession(tokenHash))
  if (!row) throw createInvalidTokenError()
  return serializeUser(row.user)
}

export async function deleteSession(database: Queryable, tokenHash: string): Promise<void> {
  const { rowCount } = await database.delete(sessions).where(matchActiveSession(tokenHash))
  if (!rowCount) throw createInvalidTokenError()
}
