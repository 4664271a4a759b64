import { expect, test, vi } from "vitest"

import { authorize, redeemCode, signInWithProvider } from "./support/providerFlow"
import { createEmail, createFailure, startTestServer } from "./support/testServer"
import { hashSecret } from "../src/auth/secrets"

const api = await startTestServer()
const deleteAccount = (token) => api.sendRequest("DELETE", "/account", { token })

test("one user cannot read another's results", async () => {
  const accounts = [await api.signUp(), await api.signUp()]
  const results = await Promise.all(accounts.map(({ user }) => api.seedResults(user.id)))
  for (const [index, { token, user }] of accounts.entries()) {
    const options = { token, query: { userId: accounts[1 - index].user.id } }
    const list = await api.sendRequest("GET", "/cloud-results", options)
    const accountExport = await api.sendRequest("GET", "/account/export", options)
    expect(list.body).toEqual(results[index])
    expect(accountExport.body).toMatchObject({ user, cloudResults: results[index] })
    for (const { headers } of [list, accountExport])
      expect(headers["cache-control"]).toBe("no-store")
  }
})

test("deletion leaves no row of the user, ends every session and keeps other accounts", async () => {
  await api.seedResults((await api.signUp()).user.id)
  const tablesBefore = await api.dumpTables()
  const { token, user } = await api.signUp()
  const secondToken = (await api.authenticate("signIn", user.email)).body.token
  await api.authenticate("signIn", user.email, { password: "incorrect" })
  await api.seedResults(user.id)

  expect(await deleteAccount(token)).toMatchObject({ status: 200, body: { deleted: true } })
  const tablesAfter = await api.dumpTables()
  expect(tablesAfter).toEqual({ ...tablesBefore, rate_limits: expect.any(Array) })
  expect(JSON.stringify(tablesAfter.rate_limits)).not.toContain(hashSecret(user.email))
  for (const endedToken of [token, secondToken]) {
    expect(await api.listResults(endedToken)).toMatchObject(createFailure(401, "invalidToken"))
  }
})

test("deleting an Apple account revokes its refresh token, with a retry after a failure", async () => {
  const { provider } = api.localProvider
  let refreshToken
  provider.on("refresh_token.saved", ({ jti }) => (refreshToken = jti))
  const email = createEmail()
  const { token, user } = await signInWithProvider(api, "apple", email)
  const pendingAuthorization = await authorize(api, "apple", { email })
  expect(JSON.stringify(await api.dumpTables())).not.toContain(refreshToken)

  await deleteAccount(token)
  expect(JSON.stringify(await api.dumpTables())).not.toMatch(new RegExp(`${user.id}|${email}`))
  expect((await redeemCode(api, pendingAuthorization)).status).toBe(400)

  vi.stubGlobal("fetch", () => Promise.reject(new TypeError("fetch failed")))
  await api.runMaintenance()
  vi.unstubAllGlobals()
  await api.runMaintenance()
  expect((await api.dumpTables()).apple_revocations).toMatchObject([{ attempt_count: 1 }])
  expect(await provider.RefreshToken.find(refreshToken)).toBeDefined()

  await api.runQuery("update apple_revocations set next_attempt_at = now()")
  await api.runMaintenance()
  expect(await provider.RefreshToken.find(refreshToken)).toBeUndefined()
  expect(await api.dumpTables()).not.toHaveProperty("apple_revocations")
})

test("a deletion that fails midway changes nothing", async () => {
  const { token, user } = await signInWithProvider(api, "apple", createEmail())
  await api.seedResults(user.id)
  await api.runQuery("create table deletion_blockers (user_id uuid references users)")
  await api.runQuery("insert into deletion_blockers values ($1)", [user.id])
  const tablesBefore = await api.dumpTables()
  expect(await deleteAccount(token)).toMatchObject(createFailure(500, "internalError"))
  expect(await api.dumpTables()).toEqual(tablesBefore)
})
