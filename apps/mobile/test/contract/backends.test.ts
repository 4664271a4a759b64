import { spawn } from "node:child_process"
import { hash, randomUUID } from "node:crypto"
import { once } from "node:events"

import { APP_REDIRECT_URI, PROVIDER_IDS, ROUTES } from "@loftline/api-contract"

import { submitLocalLogin } from "../../../server/dev/submitLocalLogin"
import { authorizeWithProvider } from "../../app/services/account/authorizeWithProvider"
import { createApiClient } from "../../app/services/api/apiClient"
import { CONTRACT_TEST_SERVER } from "../../e2e/support/environment"
import { createCloudResult, createCredentials } from "../support/accountData"
import { createMemoryBackend } from "../support/memoryBackend"

async function startMemoryBackend() {
  const backend = createMemoryBackend()
  return { ...backend, api: createApiClient("https://api.loftline.test", backend.adapter) }
}

async function startRealServer() {
  const { url, nodeArguments, directory, environment, importResults } = CONTRACT_TEST_SERVER
  const child = spawn(process.execPath, nodeArguments, {
    cwd: directory,
    env: { ...process.env, ...environment },
  })
  const exit = once(child, "close")
  let errorOutput = ""
  child.stderr.on("data", (chunk) => (errorOutput += chunk))
  await new Promise((resolve, reject) => {
    child.stdout.on("data", (chunk) => chunk.includes(url) && resolve())
    exit.then(() => reject(new Error(`The server did not start: ${errorOutput}`)))
  })
  const getLocation = async (request) =>
    (await fetch(request, { redirect: "manual" })).headers.get("location")
  return {
    api: createApiClient(url, "fetch"),
    importResults,
    completeBrowserSignIn: async (startUrl, email) =>
      getLocation(await submitLocalLogin(await getLocation(startUrl), { email })),
    stopServer: () => child.kill() && exit,
  }
}

describe.each([
  ["the in-memory stand-in", startMemoryBackend],
  ["the real server", startRealServer],
])("%s", (_, startBackend) => {
  let backend
  beforeAll(async () => void (backend = await startBackend()), 120_000)
  afterAll(async () => backend?.stopServer?.(), 120_000)

  /** Resolves to the response body, or to the failure code. */
  async function callRoute(routeName, options) {
    const result = await backend.api.sendRequest(ROUTES[routeName], options)
    return result.ok ? result.data : result.failure
  }

  const authenticate = (mode, fields) =>
    callRoute("authenticateWithEmail", { body: { mode, ...fields } })

  async function authorize(providerId, email) {
    const account = {
      api: backend.api,
      redirectUri: APP_REDIRECT_URI,
      computeSha256Base64: async (text) => hash("sha256", text, "base64"),
      openAuthSession: (url) => backend.completeBrowserSignIn(url, email),
    }
    return (await authorizeWithProvider({ account, createId: randomUUID }, providerId)).data
  }

  test("sign-up returns a recovery code, and sign-in ignores the address's case and spaces", async () => {
    const { email, password } = createCredentials()
    const { user, recoveryCode } = await authenticate("signUp", { email, password })
    expect(user).toMatchObject({ email, provider: "email" })
    expect(recoveryCode).toMatch(/^(\w{4}-){6}\w{4}$/)
    const typedCredentials = { email: ` ${email.toUpperCase()} `, password }
    expect(await authenticate("signIn", typedCredentials)).toEqual({
      token: expect.any(String),
      user,
    })
    expect(await authenticate("signUp", typedCredentials)).toBe("emailTaken")
  })

  test("wrong or malformed credentials are refused without a 401", async () => {
    const credentials = createCredentials()
    expect(await authenticate("signIn", credentials)).toBe("invalidCredentials")
    expect(await authenticate("signUp", { ...credentials, password: "short" })).toBe(
      "invalidRequest",
    )
    await authenticate("signUp", credentials)
    expect(await authenticate("signIn", { ...credentials, password: "wrong" })).toBe(
      "invalidCredentials",
    )
  })

  test("recovery replaces the password and the code, and ends other sessions", async () => {
    const credentials = createCredentials()
    const { token, user, recoveryCode } = await authenticate("signUp", credentials)
    const recovery = {
      email: credentials.email,
      password: "amber lighthouse 73",
      recoveryCode: recoveryCode.toLowerCase().replaceAll("-", " "),
    }
    const recovered = await authenticate("recover", recovery)
    expect(await callRoute("listCloudResults", { token: recovered.token })).toEqual([])
    expect(await callRoute("listCloudResults", { token })).toBe("invalidToken")
    expect(await authenticate("signIn", credentials)).toBe("invalidCredentials")
    expect(await authenticate("signIn", recovery)).toMatchObject({ user })
    expect(await authenticate("recover", recovery)).toBe("invalidRecoveryCode")
    expect(
      await authenticate("recover", { ...recovery, recoveryCode: recovered.recoveryCode }),
    ).toMatchObject({ user })
  })

  test.each(PROVIDER_IDS)("%s has its own account and a single-use code", async (provider) => {
    expect((await callRoute("listProviders")).providers).toContain(provider)
    const emailUser = (await authenticate("signUp", createCredentials())).user
    const body = await authorize(provider, emailUser.email)
    const { user } = await callRoute("authenticateWithProvider", { body })
    expect(user).toMatchObject({ provider, email: emailUser.email })
    expect(user.id).not.toBe(emailUser.id)
    expect(await callRoute("authenticateWithProvider", { body })).toBe("invalidSignInCode")
  })

  test("a sign-in code needs its verifier", async () => {
    const body = { ...(await authorize("google", "ana@example.com")), codeVerifier: "v".repeat(43) }
    expect(await callRoute("authenticateWithProvider", { body })).toBe("invalidSignInCode")
  })

  test("sign-out ends only its own session", async () => {
    const credentials = createCredentials()
    const { token } = await authenticate("signUp", credentials)
    const otherToken = (await authenticate("signIn", credentials)).token
    expect(await callRoute("deleteSession", { token })).toEqual({ deleted: true })
    expect(await callRoute("listCloudResults", { token })).toBe("invalidToken")
    expect(await callRoute("listCloudResults", { token: otherToken })).toEqual([])
  })

  test("results are listed newest first, exported and deleted for their owner only", async () => {
    const credentials = createCredentials()
    const { token, user } = await authenticate("signUp", credentials)
    const other = await authenticate("signUp", createCredentials())
    const older = createCloudResult(user.id, "2025-05-01T08:00:00.000Z")
    const [newer, otherResult] = [user.id, other.user.id].map((id) => createCloudResult(id))
    await backend.importResults([older, otherResult, newer])

    expect(await callRoute("listCloudResults", { token })).toEqual([newer, older])
    expect(await callRoute("exportAccount", { token })).toEqual({
      exportedAt: expect.any(String),
      notice: expect.stringContaining("never uploaded"),
      user,
      cloudResults: [newer, older],
    })

    expect(await callRoute("deleteAccount", { token })).toEqual({ deleted: true })
    expect(await callRoute("listCloudResults", { token })).toBe("invalidToken")
    expect(await authenticate("signIn", credentials)).toBe("invalidCredentials")
    const newToken = (await authenticate("signUp", credentials)).token
    expect(await callRoute("listCloudResults", { token: newToken })).toEqual([])
    expect(await callRoute("listCloudResults", { token: other.token })).toEqual([otherResult])
  })

  test.each(["listCloudResults", "exportAccount", "deleteAccount", "deleteSession"])(
    "%s needs a valid token",
    async (routeName) => {
      expect(await callRoute(routeName)).toBe("invalidToken")
      expect(await callRoute(routeName, { token: "unknown" })).toBe("invalidToken")
    },
  )

  test("health and help are public, even with an invalid token", async () => {
    expect(await callRoute("getHealth", { token: "unknown" })).toEqual({ status: "ok" })
    const listArticles = (lang) =>
      callRoute("listHelpArticles", { query: { lang }, token: "unknown" })
    expect((await listArticles("en")).articles[0].title).toBe("How the estimate works")
    expect((await listArticles("es")).articles[0].title).toBe("Cómo funciona la estimación")
    expect(await listArticles("fr")).toBe("invalidRequest")
  })
})
