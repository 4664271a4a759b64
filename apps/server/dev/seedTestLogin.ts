import { eq } from "drizzle-orm"

import { createSampleResults } from "./sampleResults"
import { TEST_LOGIN } from "./testLogin"
import { hashNewPassword } from "../src/auth/passwords"
import type { Queryable } from "../src/database/connection"
import { cloudResults, users } from "../src/database/schema"

/**
 * Creates or re-enables the test login. Returns a function that disables its password, so that a
 * production server on the same database does not accept it.
 */
export async function seedTestLogin(database: Queryable) {
  const { email, password } = TEST_LOGIN
  const passwordHash = await hashNewPassword(password)
  const seededUsers = await database
    .insert(users)
    .values({ provider: "email", subject: email, email, passwordHash })
    .onConflictDoUpdate({ target: [users.provider, users.subject], set: { passwordHash } })
    .returning()
  const rows = seededUsers
    .flatMap((user) => createSampleResults(user.id))
    .map((result) => ({ ...result, createdAt: new Date(result.createdAt) }))
  await database.insert(cloudResults).values(rows).onConflictDoNothing()
  return async () => {
    await database
      .update(users)
      .set({ passwordHash: null })
      .where(eq(users.passwordHash, passwordHash))
  }
}
