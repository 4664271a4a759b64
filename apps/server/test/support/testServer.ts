import { randomUUID } from "node:crypto"

import { afterAll, beforeEach } from "vitest"

import { startLocalProvider } from "../../dev/localProvider"
import { createSampleResults } from "../../dev/sampleResults"
import { createTemporaryDatabase } from "../../dev/temporaryDatabase"
import { importCloudResults } from "../../src/cloudResults/importCloudResults"
import { loadConfig } from "../../src/config"
import { createServer } from "../../src/createServer"
import { runMaintenance } from "../../src/maintenance"

/** Never resolved: requests for this origin are injected into the server. */
export const PUBLIC_URL = "https://api.loftline.test"
export const PASSWORD = "violet staircase 41"

export const createEmail = () => `${randomUUID()}@example.com`
export const createFailure = (status, code) => ({ status, body: { code } })

/** One in-process server, database and identity provider for the calling test file. */
export async function startTestServer(environment = {}) {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase()
  const localProvider = await startLocalProvider(PUBLIC_URL)
  const { server, context } = await createServer(
    loadConfig({
      ...localProvider.environment,
      DATABASE_URL: databaseUrl,
      LOG_LEVEL: "silent",
      ...environment,
    }),
    localProvider.endpoints,
  )
  const runQuery = async (text, values = []) =>
    (await context.database.$client.query(text, values)).rows

  beforeEach(async () => void (await runQuery("delete from rate_limits")))
  afterAll(async () => {
    localProvider.close()
    await server.close()
    await dropDatabase()
  })

  async function sendRequest(method, url, { token, headers, ...options } = {}) {
    const authorization = token && { authorization: `Bearer ${token}` }
    const response = await server.inject({
      method,
      url,
      headers: { ...authorization, ...headers },
      ...options,
    })
    const body = response.body ? response.json() : undefined
    return { status: response.statusCode, headers: response.headers, body }
  }

  const authenticate = (mode, email, fields = {}, options = {}) =>
    sendRequest("POST", "/auth/email", {
      body: { mode, email, password: PASSWORD, ...fields },
      ...options,
    })

  return {
    databaseUrl,
    localProvider,
    runQuery,
    sendRequest,
    authenticate,
    signUp: async (email = createEmail()) => (await authenticate("signUp", email)).body,
    listResults: (token) => sendRequest("GET", "/cloud-results", { token }),
    runMaintenance: () => runMaintenance(context, server.log),

    async seedResults(userId) {
      const results = createSampleResults(userId)
      await importCloudResults(databaseUrl, results)
      return results
    },

    /** Every row of every table, by table name. Empty tables are omitted. */
    async dumpTables() {
      const dump = {}
      for (const { tablename } of await runQuery(
        "select tablename from pg_tables where schemaname = 'public'",
      )) {
        const rows = await runQuery(`select * from ${tablename} order by 1`)
        if (rows.length > 0) dump[tablename] = rows
      }
      return dump
    },
  }
}
