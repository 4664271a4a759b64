import { sql } from "drizzle-orm"
import ipaddr from "ipaddr.js"
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible"

import { hashSecret } from "./secrets"
import type { Database, Queryable } from "../database/connection"
import { rateLimits } from "../database/schema"
import { ApiError } from "../http/errors"

/** `points` attempts per `duration` seconds. */
const LIMITS = {
  network: { points: 120, duration: 60 },
  emailAndNetwork: { points: 10, duration: 900 },
  email: { points: 100, duration: 900 },
}

export type RateLimiter = ReturnType<typeof createRateLimiter>

const getEmailKey = (email: string) => `email:${hashSecret(email)}`

/** An IPv6 subscriber controls a whole /64, so that prefix counts as one client. */
function getNetworkKey(ip: string): string {
  const network = ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8) : []
  return `network:${hashSecret(network.join("."))}`
}

async function consumePoint(limiter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await limiter.consume(key)
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection
    const delaySeconds = Math.ceil(rejection.msBeforeNext / 1000)
    throw new ApiError("rateLimited", `Too many sign-in attempts; retry in ${delaySeconds} s`, {
      "retry-after": delaySeconds,
    })
  }
}

/** The counters are in PostgreSQL, so the limits hold across processes. */
export function createRateLimiter(database: Database) {
  const createLimiter = (name: keyof typeof LIMITS) =>
    new RateLimiterPostgres({
      ...LIMITS[name],
      storeClient: database.$client,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      keyPrefix: "",
      clearExpiredByTimeout: false,
    })
  const networkLimiter = createLimiter("network")
  const pairLimiter = createLimiter("emailAndNetwork")
  const emailLimiter = createLimiter("email")
  const limitNetwork = (ip: string) => consumePoint(networkLimiter, getNetworkKey(ip))

  /** Counts before `runAttempt`, so parallel attempts cannot overshoot, and refunds a success. */
  async function limitEmailAttempt<Result>(
    email: string,
    ip: string,
    runAttempt: () => Promise<Result>,
  ): Promise<Result> {
    const emailKey = getEmailKey(email)
    const pairKey = `${emailKey}:${getNetworkKey(ip)}`
    await limitNetwork(ip)
    // In this order, a blocked client cannot use up the address's limit and lock out its owner.
    await consumePoint(pairLimiter, pairKey)
    await consumePoint(emailLimiter, emailKey)
    const result = await runAttempt()
    // A failed refund must not discard a response that holds the only copy of a recovery code.
    await Promise.allSettled([pairLimiter.reward(pairKey), emailLimiter.reward(emailKey)])
    return result
  }

  return { limitNetwork, limitEmailAttempt }
}

export async function deleteEmailCounters(database: Queryable, email: string): Promise<void> {
  await database
    .delete(rateLimits)
    .where(sql`starts_with(${rateLimits.key}, ${getEmailKey(email)})`)
}
