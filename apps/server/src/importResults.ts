import { createReadStream } from "node:fs"
import path from "node:path"
import { json } from "node:stream/consumers"

import { importCloudResults } from "./cloudResults/importCloudResults"
import { loadDatabaseUrl } from "./config"
import { migrateDatabase } from "./migrate"
import { runCommand } from "./processLifecycle"

runCommand(async () => {
  const [fileName, ...extraArguments] = process.argv.slice(2)
  if (!fileName || extraArguments.length > 0) {
    throw new Error("Usage: npm run import:results -- <file.json>")
  }
  const databaseUrl = loadDatabaseUrl(process.env)
  // npm changes the working directory, and keeps the caller's in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? "", fileName)
  const input = await json(createReadStream(filePath)).catch((error: Error) => {
    throw new Error(`Cannot read ${filePath} as UTF-8 JSON: ${error.message}`)
  })
  await migrateDatabase(databaseUrl)
  const { addedCount, unchangedCount } = await importCloudResults(databaseUrl, input)
  console.log(`Cloud results: ${addedCount} added, ${unchangedCount} already present`)
})
