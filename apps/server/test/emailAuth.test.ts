import { expect, test } from "vitest"

import { createEmail, createFailure, PASSWORD, startTestServer } from "./support/testServer"

const api = await startTestServer({ TRUST_PROXY: "10.0.0.0/8" })

const sendWrongPassword = (email, options) =>
  api.authenticate("signIn", email, { password: "incorrect" }, options)

test("the database holds no password, token or recovery code", async () => {
  const { token, recoveryCode } = await api.signUp()
  const dump = JSON.stringify(await api.dumpTables())
  expect(dump).toContain("$argon2id$")
  for (const secret of [PASSWORD, token, recoveryCode, recoveryCode.replaceAll("-", "")]) {
    expect(dump).not.toContain(secret)
  }
})

test("a wrong password and an unknown address get the same 400", async () => {
  const { user } = await api.signUp()
  const { status, body } = await sendWrongPassword(user.email)
  expect({ status, body }).toMatchObject(createFailure(400, "invalidCredentials"))
  expect(await sendWrongPassword(createEmail())).toMatchObject({ status, body })
})

test.each(["Password123", "qwertyuiop", "aaaaaaaa", "abcdefghi"])(
  "the password %s is refused as common",
  async (password) => {
    expect(await api.authenticate("signUp", createEmail(), { password })).toMatchObject(
      createFailure(400, "passwordTooCommon"),
    )
  },
)

test("a password matches in either Unicode form", async () => {
  const [email, password] = [createEmail(), "mañana café 19"]
  await api.authenticate("signUp", email, { password: password.normalize("NFD") })
  expect((await api.authenticate("signIn", email, { password })).status).toBe(200)
})

test("simultaneous sign-ups create one account, and simultaneous recoveries use the code once", async () => {
  const email = createEmail()
  const sendTwice = async (...request) =>
    (await Promise.all([api.authenticate(...request), api.authenticate(...request)])).sort(
      (left, right) => left.status - right.status,
    )
  const signUps = await sendTwice("signUp", email)
  expect(signUps).toMatchObject([{ status: 200 }, createFailure(409, "emailTaken")])
  const { recoveryCode } = signUps[0].body
  expect(await sendTwice("recover", email, { recoveryCode })).toMatchObject([
    { status: 200 },
    createFailure(400, "invalidRecoveryCode"),
  ])
})

test("a recovery code does not work for another address", async () => {
  const [{ recoveryCode }, { user }] = [await api.signUp(), await api.signUp()]
  expect(await api.authenticate("recover", user.email, { recoveryCode })).toMatchObject(
    createFailure(400, "invalidRecoveryCode"),
  )
})

test("an expired session is refused, and maintenance deletes only that session", async () => {
  const [expired, active] = [await api.signUp(), await api.signUp()]
  const userIds = [expired.user.id]
  await api.runQuery("update sessions set expires_at = '2020-01-01' where user_id = $1", userIds)
  expect(await api.listResults(expired.token)).toMatchObject(createFailure(401, "invalidToken"))
  await api.runMaintenance()
  expect(await api.runQuery("select * from sessions where user_id = $1", userIds)).toEqual([])
  expect((await api.listResults(active.token)).status).toBe(200)
})

test("a blocked client cannot lock the owner out", async () => {
  const { user } = await api.signUp()
  const statuses = []
  for (let index = 0; index < 110; index++) {
    statuses.push((await sendWrongPassword(user.email, { remoteAddress: "203.0.113.7" })).status)
  }
  expect(statuses).toEqual([...Array(10).fill(400), ...Array(100).fill(429)])
  expect((await api.authenticate("signIn", user.email)).status).toBe(200)
})

test("successful sign-ins do not count toward the address's limit", async () => {
  const { user } = await api.signUp()
  for (let index = 0; index < 11; index++) {
    expect((await api.authenticate("signIn", user.email)).status).toBe(200)
  }
})

test("an address has a limit of 100 failures across all clients", async () => {
  const email = createEmail()
  await sendWrongPassword(email)
  await api.runQuery("update rate_limits set points = 99 where key not like '%network%'")
  expect((await sendWrongPassword(email, { remoteAddress: "203.0.113.1" })).status).toBe(400)
  const response = await sendWrongPassword(email, { remoteAddress: "203.0.113.2" })
  expect(response).toMatchObject(createFailure(429, "rateLimited"))
  expect(Number(response.headers["retry-after"])).toBeGreaterThan(0)
})

test.each([
  ["one IPv6 /64", ["2001:db8::1"], ["2001:db8::2"], 429],
  ["two IPv6 /64s", ["2001:db8:0:1::1"], ["2001:db8:0:2::1"], 400],
  ["an untrusted proxy", ["192.0.2.1", "203.0.113.1"], ["192.0.2.1", "203.0.113.2"], 429],
  ["a trusted proxy", ["10.0.0.1", "203.0.113.1"], ["10.0.0.1", "203.0.113.2"], 400],
])(
  "clients of %s are told apart correctly",
  async (_, firstClient, secondClient, expectedStatus) => {
    const email = createEmail()
    const sendFrom = ([remoteAddress, forwardedFor = ""]) =>
      sendWrongPassword(email, { remoteAddress, headers: { "x-forwarded-for": forwardedFor } })
    await sendFrom(firstClient)
    await api.runQuery("update rate_limits set points = 10")
    expect((await sendFrom(secondClient)).status).toBe(expectedStatus)
  },
)
