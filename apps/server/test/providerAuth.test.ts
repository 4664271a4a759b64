import { APP_REDIRECT_URI, PROVIDER_IDS } from "@loftline/api-contract"
import { expect, test } from "vitest"

import {
  authorize,
  redeemCode,
  requestNativeAppleCode,
  sendCallback,
  signInWithProvider,
  startAuthorization,
} from "./support/providerFlow"
import { createEmail, createFailure, startTestServer } from "./support/testServer"
import { generateSecret } from "../src/auth/secrets"

const api = await startTestServer()
const invalidCode = createFailure(400, "invalidSignInCode")
const authorizeNewUser = () => authorize(api, "google", { email: createEmail() })

test.each(PROVIDER_IDS)("%s signs in to the same account each time", async (provider) => {
  const email = createEmail()
  const authorization = await authorize(api, provider, { email })
  const { status, appUrl, callback, code, state } = authorization
  expect([status, appUrl.href]).toEqual([303, `${APP_REDIRECT_URI}?code=${code}&state=${state}`])
  expect(callback.method).toBe(provider === "apple" ? "POST" : "GET")
  expect(JSON.stringify(await api.dumpTables())).not.toContain(code)

  const { token, user } = (await redeemCode(api, authorization)).body
  expect(user).toMatchObject({ provider, email })
  expect((await api.listResults(token)).status).toBe(200)
  expect((await signInWithProvider(api, provider, email)).user).toEqual(user)
})

test("provider identities and an email account with one address stay separate", async () => {
  const email = createEmail()
  const google = await signInWithProvider(api, "google", email)
  const results = await api.seedResults(google.user.id)
  const others = [await api.signUp(email), await signInWithProvider(api, "microsoft", email)]
  expect(new Set([google, ...others].map(({ user }) => user.id)).size).toBe(3)
  for (const { token } of others) expect((await api.listResults(token)).body).toEqual([])
  expect((await api.listResults(google.token)).body).toEqual(results)
})

test("a code works once, even when it is sent twice at the same time", async () => {
  const authorization = await authorizeNewUser()
  const responses = await Promise.all([1, 2].map(() => redeemCode(api, authorization)))
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400])
  expect(await redeemCode(api, authorization)).toMatchObject(invalidCode)
})

test("a code expires after 60 s", async () => {
  const authorization = await authorizeNewUser()
  await api.runQuery("update sign_in_codes set expires_at = expires_at - interval '60.001 s'")
  expect(await redeemCode(api, authorization)).toMatchObject(invalidCode)
})

test("a wrong verifier fails and uses up the code", async () => {
  const authorization = await authorizeNewUser()
  const codeVerifier = generateSecret()
  expect(await redeemCode(api, { ...authorization, codeVerifier })).toMatchObject(invalidCode)
  expect(await redeemCode(api, authorization)).toMatchObject(invalidCode)
})

test("a callback works once", async () => {
  const { callback } = await authorizeNewUser()
  expect(await sendCallback(api, callback)).toMatchObject(createFailure(400, "invalidRequest"))
})

test("a state is valid only at its own provider, and a refused code returns to the app", async () => {
  const { response } = await startAuthorization(api, "google")
  const { origin, searchParams } = new URL(response.headers.location)
  expect(searchParams.get("prompt")).toBe("select_account")
  const query = { state: searchParams.get("state"), code: "unknown", iss: origin }
  const sendTo = (provider) =>
    api.sendRequest("GET", `/auth/provider/${provider}/callback`, { query })
  expect(await sendTo("microsoft")).toMatchObject(createFailure(400, "invalidRequest"))
  expect((await sendTo("google")).headers.location).toContain("?error=providerFailed&")
})

test("declining at the provider returns to the app as a cancellation", async () => {
  const { appUrl, state } = await authorize(api, "apple", { cancel: "" })
  expect(Object.fromEntries(appUrl.searchParams)).toEqual({ error: "cancelled", state })
})

test.each([`${APP_REDIRECT_URI}/`, `${APP_REDIRECT_URI}?next=1`, "https://other.example/"])(
  "the unregistered redirect URI %s is refused",
  async (redirectUri) => {
    const { response } = await startAuthorization(api, "google", redirectUri)
    expect(response).toMatchObject(createFailure(400, "invalidRedirectUri"))
  },
)

test("the provider routes share the limit per client", async () => {
  const authorization = await authorizeNewUser()
  await api.runQuery("update rate_limits set points = 120")
  const { response } = await startAuthorization(api, "google")
  expect(response.headers.location).toContain(`${APP_REDIRECT_URI}?error=rateLimited&`)
  expect(await redeemCode(api, authorization)).toMatchObject(createFailure(429, "rateLimited"))
})

test("Apple's native code needs its nonce and reaches the same account as the browser flow", async () => {
  const [email, nonce] = [createEmail(), generateSecret()]
  const sendNativeCode = async (sentNonce) =>
    api.sendRequest("POST", "/auth/provider", {
      body: {
        appleAuthorizationCode: await requestNativeAppleCode(api, email, nonce),
        nonce: sentNonce,
      },
    })
  expect(await sendNativeCode(generateSecret())).toMatchObject(createFailure(400, "providerFailed"))
  const { user } = await signInWithProvider(api, "apple", email)
  expect(await sendNativeCode(nonce)).toMatchObject({ status: 200, body: { user } })
})
