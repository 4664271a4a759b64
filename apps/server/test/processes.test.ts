import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"

import { afterAll, expect, onTestFinished, test } from "vitest"

import { startDatabaseProxy } from "./support/databaseProxy"
import { createEmail, createFailure, PASSWORD } from "./support/testServer"
import { SERVER_DIRECTORY, startServerProcess } from "../dev/serverProcess"
import { createTemporaryDatabase } from "../dev/temporaryDatabase"
import { TEST_LOGIN } from "../dev/testLogin"
import { runWithConnection } from "../src/database/connection"
import { migrateDatabase } from "../src/migrate"

const { databaseUrl, dropDatabase } = await createTemporaryDatabase()
afterAll(dropDatabase)

const unavailable = createFailure(503, "serviceUnavailable")

async function startProductionServer(DATABASE_URL = databaseUrl) {
  const server = await startServerProcess({ DATABASE_URL })
  onTestFinished(server.stopProcess)
  async function sendRequest(url, { token = "", body } = {}) {
    const response = await fetch(server.url + url, {
      method: body ? "POST" : "GET",
      headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
      body: JSON.stringify(body),
    })
    return { status: response.status, body: await response.json() }
  }
  const authenticate = (mode, email = createEmail()) =>
    sendRequest("/auth/email", { body: { mode, email, password: PASSWORD } })
  return { ...server, sendRequest, authenticate }
}

async function startProxiedServer() {
  const proxy = await startDatabaseProxy(databaseUrl)
  onTestFinished(proxy.stop)
  return { proxy, server: await startProductionServer(proxy.url) }
}

test("migrations that start together are applied once", async () => {
  const emptyDatabase = await createTemporaryDatabase()
  onTestFinished(emptyDatabase.dropDatabase)
  await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(emptyDatabase.databaseUrl)))
  const { rowCount } = await runWithConnection(emptyDatabase.databaseUrl, (connection) =>
    connection.execute("select * from drizzle.__drizzle_migrations"),
  )
  const fileNames = readdirSync(path.join(SERVER_DIRECTORY, "migrations"))
  expect(rowCount).toBe(fileNames.filter((name) => name.endsWith(".sql")).length)
})

test("two processes share sessions and one rate limit", async () => {
  const servers = await Promise.all([startProductionServer(), startProductionServer()])
  const { token } = (await servers[0].authenticate("signUp")).body
  expect(await servers[1].sendRequest("/cloud-results", { token })).toEqual({
    status: 200,
    body: [],
  })

  const email = createEmail()
  const responses = await Promise.all(
    Array.from({ length: 24 }, (_, index) => servers[index % 2].authenticate("signIn", email)),
  )
  expect(responses.map(({ status }) => status).sort()).toEqual([
    ...Array(10).fill(400),
    ...Array(14).fill(429),
  ])
})

test("the server answers 503 while the database is down, recovers, and logs no secret", async () => {
  const { proxy, server } = await startProxiedServer()
  const { token, user, recoveryCode } = (await server.authenticate("signUp")).body

  proxy.stop()
  const callbackUrl = "/auth/provider/google/callback?state=secret-state&code=secret-code"
  for (const url of ["/health", "/cloud-results", "/account/export", callbackUrl]) {
    expect(await server.sendRequest(url, { token })).toMatchObject(unavailable)
  }
  expect(await server.authenticate("signIn", user.email)).toMatchObject(unavailable)
  expect((await server.sendRequest("/help?lang=es")).status).toBe(200)

  await proxy.start()
  expect((await server.sendRequest("/cloud-results", { token })).status).toBe(200)
  proxy.filterChunk = (chunk) => (chunk.includes(user.email) ? "disconnect" : "forward")
  expect(await server.authenticate("signIn", user.email)).toMatchObject(unavailable)

  const log = server.readLog()
  expect(log.trim().split("\n").map(JSON.parse)).toContainEqual(
    expect.objectContaining({ route: "/cloud-results", status: 503 }),
  )
  for (const secret of [token, user.email, recoveryCode, PASSWORD, "secret-state", "secret-code"]) {
    expect(log).not.toContain(secret)
  }
})

test("the connection pool survives transactions that fail to begin and a stalled database", async () => {
  const { proxy, server } = await startProxiedServer()
  proxy.filterChunk = (chunk) => (chunk.includes("begin\0") ? "disconnect" : "forward")
  // One more than the size of the pool.
  for (let index = 0; index < 11; index++) {
    expect(await server.authenticate("signUp")).toMatchObject(unavailable)
  }
  proxy.filterChunk = (chunk) => (chunk.includes("select 1") ? "discard" : "forward")
  expect(await server.sendRequest("/health")).toMatchObject(unavailable)
  expect((await server.authenticate("signUp")).status).toBe(200)
})

test("SIGTERM lets a request in progress finish", async () => {
  const { proxy, server } = await startProxiedServer()
  let exitCode
  proxy.filterChunk = async () => {
    proxy.filterChunk = () => "forward"
    exitCode = server.stopProcess()
    await expect.poll(server.readLog, { timeout: 3000 }).toContain("Shutting down")
    return "forward"
  }
  expect((await server.authenticate("signUp")).status).toBe(200)
  expect(await exitCode).toBe(0)
})

test("invalid configuration stops the server with a message", async () => {
  await expect(startServerProcess({})).rejects.toThrow(
    /code 1: Invalid configuration.*DATABASE_URL/s,
  )
})

test("the production bundle holds only the server's source and the contract", () => {
  const readBundleFile = (name) => readFileSync(path.join(SERVER_DIRECTORY, "dist", name), "utf8")
  const { sources } = JSON.parse(readBundleFile("main.js.map"))
  expect(sources).toContain("../src/main.ts")
  expect(sources.filter((source) => !/^\.\.\/(\.\.\/api-contract\/)?src\//.test(source))).toEqual(
    [],
  )
  for (const text of [...Object.values(TEST_LOGIN), "oidc-provider", "allowInsecureRequests"]) {
    expect(readBundleFile("main.js")).not.toContain(text)
  }
})
