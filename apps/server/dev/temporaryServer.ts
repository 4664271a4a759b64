import { runDevServer } from "./runDevServer"
import { createTemporaryDatabase } from "./temporaryDatabase"
import { runCommand } from "../src/processLifecycle"

// The entry point for the app's tests: the dev server on a database that it drops on exit.
runCommand(async () => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase(
    process.env.TEST_DATABASE_NAME,
  )
  await runDevServer({ ...process.env, DATABASE_URL: databaseUrl }).finally(dropDatabase)
})
