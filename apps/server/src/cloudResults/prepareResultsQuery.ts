import { sql } from "drizzle-orm"

import { createInvalidTokenError, matchActiveSession } from "../auth/sessions"
import type { Database } from "../database/connection"
import { sessions } from "../database/schema"

// PostgreSQL writes the JSON, which spares the event loop from parsing and serializing each row.
const RESULTS_JSON = sql<string>`(
  select coalesce(json_agg(result order by "createdAt" desc, id), '[]')::text
  from (
    select
      id,
      user_id as "userId",
      to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "createdAt",
      summary
    from cloud_results
    where cloud_results.user_id = sessions.user_id
  ) result
)`

/** Returns a function that checks a session and gets its user's results as JSON, in one query. */
export function prepareResultsQuery(database: Database) {
  const query = database
    .select({ resultsJson: RESULTS_JSON })
    .from(sessions)
    .where(matchActiveSession(sql.placeholder("tokenHash")))
    .prepare("list_cloud_results")

  return async (tokenHash: string): Promise<string> => {
    const [session] = await query.execute({ tokenHash })
    if (!session) throw createInvalidTokenError()
    return session.resultsJson
  }
}
