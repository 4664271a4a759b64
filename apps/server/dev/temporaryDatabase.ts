import { randomBytes } from "node:crypto"

import { sql } from "drizzle-orm"

import { replaceDatabaseName } from "../../../scripts/databaseUrl"
import { loadDatabaseUrl } from "../src/config"
import { runWithConnection } from "../src/database/connection"

/** Creates an empty database beside the one at DATABASE_URL, replacing any that has this name. */
export async function createTemporaryDatabase(
  name = `loftline_test_${randomBytes(6).toString("hex")}`,
) {
  const adminUrl = loadDatabaseUrl(process.env)
  const dropDatabase = () =>
    runWithConnection(adminUrl, async (connection) => {
      await connection.execute(sql`drop database if exists ${sql.identifier(name)} with (force)`)
    })
  await dropDatabase()
  await runWithConnection(adminUrl, (connection) =>
    connection.execute(sql`create database ${sql.identifier(name)} template template0`),
  )
  return { databaseUrl: replaceDatabaseName(adminUrl, name), dropDatabase }
}
