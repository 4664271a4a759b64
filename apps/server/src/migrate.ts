import { fileURLToPath } from "node:url"

import { sql } from "drizzle-orm"
import { migrate } from "drizzle-orm/node-postgres/migrator"

import { runWithConnection } from "./database/connection"

// The same relative path holds from this file and from the bundles in dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url))

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithConnection(databaseUrl, async (connection) => {
    // Serializes processes that start together. Closing the connection releases the lock.
    await connection.execute(sql`select pg_advisory_lock(hashtext('loftline.migrations'))`)
    await migrate(connection, { migrationsFolder: MIGRATIONS_DIRECTORY })
  })
}
