import { isDeepStrictEqual } from "node:util"

import { type CloudResult, cloudResultListSchema } from "@loftline/api-contract"
import { inArray } from "drizzle-orm"
import { z } from "zod"

import { type Queryable, runWithConnection } from "../database/connection"
import { cloudResults, users } from "../database/schema"

/** Keeps each statement below PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 1000
const MAX_REPORTED_ISSUES = 20

/** Resolves to the number of new rows. */
async function insertBatch(transaction: Queryable, results: CloudResult[]): Promise<number> {
  const rows = results.map((result) => ({ ...result, createdAt: new Date(result.createdAt) }))
  const userIds = rows.map((row) => row.userId)
  const owners = await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
  const knownUserIds = new Set(owners.map((owner) => owner.id))
  const unownedRow = rows.find((row) => !knownUserIds.has(row.userId))
  if (unownedRow) {
    throw new Error(`Result ${unownedRow.id}: no account has userId ${unownedRow.userId}`)
  }

  const { rowCount } = await transaction.insert(cloudResults).values(rows).onConflictDoNothing()
  const resultIds = rows.map((row) => row.id)
  const storedRows = await transaction
    .select()
    .from(cloudResults)
    .where(inArray(cloudResults.id, resultIds))
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]))
  const conflictingRow = rows.find((row) => !isDeepStrictEqual(row, storedRowsById.get(row.id)))
  if (conflictingRow) {
    throw new Error(
      `Result ${conflictingRow.id}: another result with different content has this id`,
    )
  }
  return rowCount ?? 0
}

/** Validates `input` and stores all of it or none of it. Stored results are never changed. */
export async function importCloudResults(databaseUrl: string, input: unknown) {
  const { data: results, error } = cloudResultListSchema.safeParse(input)
  if (error) {
    const details = z.prettifyError({ issues: error.issues.slice(0, MAX_REPORTED_ISSUES) })
    throw new Error(`Expected a JSON array of cloud results:\n${details}`)
  }
  return runWithConnection(databaseUrl, (connection) =>
    connection.transaction(async (transaction) => {
      let addedCount = 0
      for (let offset = 0; offset < results.length; offset += BATCH_SIZE) {
        addedCount += await insertBatch(transaction, results.slice(offset, offset + BATCH_SIZE))
      }
      return { addedCount, unchangedCount: results.length - addedCount }
    }),
  )
}
