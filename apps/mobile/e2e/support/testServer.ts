import { execFile } from "node:child_process"
import { randomUUID } from "node:crypto"
import { rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import { promisify } from "node:util"

import { replaceDatabaseName, requireDatabaseUrl } from "../../../../scripts/databaseUrl"

const SERVER_DIRECTORY = path.join(__dirname, "../../../server")

/** How to start and seed the real server, on a database that it creates and drops itself. */
export function describeTestServer(port: number, previewPort: number) {
  const databaseName = `loftline_test_port_${port}`
  return {
    url: `http://127.0.0.1:${port}`,
    nodeArguments: ["--import", "tsx", "dev/temporaryServer.ts"],
    directory: SERVER_DIRECTORY,
    environment: {
      PORT: String(port),
      PREVIEW_PORT: String(previewPort),
      TEST_DATABASE_NAME: databaseName,
    },

    /** Runs the operator's import command. */
    async importResults(results: unknown[]) {
      const filePath = path.join(tmpdir(), `loftline-results-${randomUUID()}.json`)
      await writeFile(filePath, JSON.stringify(results))
      const DATABASE_URL = replaceDatabaseName(requireDatabaseUrl(), databaseName)
      await promisify(execFile)(
        process.execPath,
        ["--import", "tsx", "src/importResults.ts", filePath],
        { cwd: SERVER_DIRECTORY, env: { ...process.env, DATABASE_URL } },
      ).finally(() => rm(filePath))
    },
  }
}
