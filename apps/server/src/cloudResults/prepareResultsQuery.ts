import type { CloudResult } from "@loftline/api-contract"
import { desc, eq, sql } from "drizzle-orm"

import { createInvalidTokenError, matchActiveSession } from "../auth/sessions"
import type { Database } from "../database/connection"
import { cloudResults, sessions } from "../database/schema"

/** Returns a function that checks a session and lists its user's results in one round trip. */
export function prepareResultsQuery(database: Database) {
  const query = database
    .select({ result: cloudResults })
    .from(sessions)
    .leftJoin(cloudResults, eq(cloudResults.userId, sessions.userId))
    .where(matchActiveSession(sql.placeholder("tokenHash")))
    .orderBy(desc(cloudResults.createdAt), cloudResults.id)
    .prepare("list_cloud_results")

  return async (tokenHash: string): Promise<CloudResult[]> => {
    const rows = await query.execute({ tokenHash })
    // A valid session with no results still yields one row, whose result is null.
    if (rows.length === 0) throw createInvalidTokenError()
    return rows.flatMap(({ result }) =>
      result ? { ...result, createdAt: result.createdAt.toISOString() } : [],
    )
  }
}
