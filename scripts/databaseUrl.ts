/** Not done with `URL`, which rejects the empty host of `postgres://user@/name?host=/socket`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.trim().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`)
}

/** Ends the process with one line when DATABASE_URL is unset. */
export function requireDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL
  console.error(
    "DATABASE_URL is not set: put a PostgreSQL address whose role can create databases in the environment or .env.",
  )
  process.exit(1)
}
