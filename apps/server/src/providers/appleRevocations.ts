import { eq, inArray, lte, sql } from "drizzle-orm"
import type { FastifyBaseLogger } from "fastify"

import type { ServerContext } from "../context"
import type { Queryable } from "../database/connection"
import { appleGrants, appleRevocations } from "../database/schema"
import { logError } from "../http/errors"

const BATCH_SIZE = 50

export async function queueAppleRevocations(transaction: Queryable, userId: string): Promise<void> {
  const grants = await transaction
    .delete(appleGrants)
    .where(eq(appleGrants.userId, userId))
    .returning({ clientId: appleGrants.clientId, encryptedToken: appleGrants.encryptedToken })
  if (grants.length > 0) await transaction.insert(appleRevocations).values(grants)
}

export async function sendAppleRevocations(
  { database, providers: { apple } }: ServerContext,
  logger: FastifyBaseLogger,
): Promise<void> {
  if (!apple) return
  const { id, attemptCount, nextAttemptAt } = appleRevocations
  const dueIds = database
    .select({ id })
    .from(appleRevocations)
    .where(lte(nextAttemptAt, sql`now()`))
    .limit(BATCH_SIZE)
    .for("update", { skipLocked: true })
  // Scheduling the retry first claims the rows, so that other processes skip them.
  const revocations = await database
    .update(appleRevocations)
    .set({
      attemptCount: sql`${attemptCount} + 1`,
      nextAttemptAt: sql`now() + interval '1 minute' * power(2, least(${attemptCount}, 10))`,
    })
    .where(inArray(id, dueIds))
    .returning()
  await Promise.all(
    revocations.map(async (revocation) => {
      try {
        await apple.revokeGrant(revocation)
        await database.delete(appleRevocations).where(eq(id, revocation.id))
      } catch (error) {
        logError(
          logger,
          error,
          `Apple token revocation failed (attempt ${revocation.attemptCount})`,
        )
      }
    }),
  )
}
