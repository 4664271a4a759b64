import { lt, sql } from "drizzle-orm"
import type { FastifyBaseLogger } from "fastify"

import type { ServerContext } from "./context"
import { authorizationRequests, rateLimits, sessions, signInCodes } from "./database/schema"
import { logError } from "./http/errors"
import { sendAppleRevocations } from "./providers/appleRevocations"

const MAINTENANCE_INTERVAL_MS = 60_000

/** Deletes expired rows and sends queued revocations. Several processes may run it at once. */
export async function runMaintenance(context: ServerContext, logger: FastifyBaseLogger) {
  try {
    for (const table of [sessions, signInCodes, authorizationRequests]) {
      await context.database.delete(table).where(lt(table.expiresAt, sql`now()`))
    }
    await context.database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()))
    await sendAppleRevocations(context, logger)
  } catch (error) {
    logError(logger, error, "Maintenance failed")
  }
}

/** Returns a function that cancels the schedule and waits for a run in progress. */
export function scheduleMaintenance(context: ServerContext, logger: FastifyBaseLogger) {
  let currentRun = Promise.resolve()
  const timer = setInterval(() => {
    currentRun = runMaintenance(context, logger)
  }, MAINTENANCE_INTERVAL_MS).unref()
  return () => {
    clearInterval(timer)
    return currentRun
  }
}
