import { DrizzleQueryError, sql } from "drizzle-orm"
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres"
import { Client, DatabaseError, Pool } from "pg"

// Short enough for a 503 to reach the app before its own 10 s timeout.
const CONNECTION_TIMEOUT_MS = 4000
const QUERY_TIMEOUT_MS = 4000
const DRIZZLE_OPTIONS = { casing: "snake_case" } as const

/** A pool, a single connection or a transaction. */
export type Queryable = Pick<NodePgDatabase, "select" | "insert" | "update" | "delete">
export type Database = ReturnType<typeof openDatabase>

/** A lost connection also rejects its pending query. An unhandled event would end the process. */
const ignoreConnectionError = () => undefined

export function openDatabase(connectionString: string) {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  })
  pool.on("error", ignoreConnectionError)
  pool.on("connect", (client) => client.on("error", ignoreConnectionError))
  return drizzle(pool, DRIZZLE_OPTIONS)
}

/** Replaces `database.transaction`, which never releases its connection if BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  runQueries: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect()
  try {
    const result = await drizzle(client, DRIZZLE_OPTIONS).transaction(runQueries)
    client.release()
    return result
  } catch (error) {
    client.release(isDatabaseUnavailable(error))
    throw error
  }
}

/** Uses a dedicated connection with no query timeout, for migrations and operator commands. */
export async function runWithConnection<Result>(
  connectionString: string,
  runQueries: (connection: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS })
  client.on("error", ignoreConnectionError)
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`)
  })
  try {
    return await runQueries(drizzle(client, DRIZZLE_OPTIONS))
  } finally {
    await client.end()
  }
}

/** Expiry uses the database's clock, so that all server processes agree. */
export function getFutureTimestamp(delaySeconds: number) {
  return sql`now() + make_interval(secs => ${delaySeconds})`
}

/** Drizzle's wrapper quotes the query's parameters in its message, so it must not be logged. */
export function unwrapQueryError<Thrown>(error: Thrown) {
  return error instanceof DrizzleQueryError ? (error.cause ?? new Error("Query failed")) : error
}

export function isDatabaseUnavailable(thrown: unknown): boolean {
  const error = unwrapQueryError(thrown)
  // SQLSTATE classes: connection, authorization, missing database, resources, state, shutdown.
  if (error instanceof DatabaseError) return /^(08|28|3D|53|55|57)/.test(error.code ?? "")
  if (error instanceof AggregateError) return error.errors.some(isDatabaseUnavailable)
  // pg gives its own connection errors no code.
  return (
    error instanceof Error &&
    ("syscall" in error || /connection (terminated|error)|timeout/i.test(error.message))
  )
}
