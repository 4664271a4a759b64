import { exportJWK, generateKeyPair, SignJWT } from "jose"
import { expect, test, vi } from "vitest"

import { loadConfig } from "../src/config"
import { createProviders, PUBLIC_PROVIDER_ENDPOINTS } from "../src/providers/createProviders"

const { origin } = new URL(PUBLIC_PROVIDER_ENDPOINTS.issuers.microsoft)
const publishedKeys = await generateKeyPair("RS256")
const otherKeys = await generateKeyPair("RS256")
const checks = { state: "state", nonce: "nonce", codeVerifier: "v".repeat(43) }

/** Runs the production Microsoft client against a mocked `fetch`; no request leaves the process. */
async function exchangeIdToken(claims, privateKey = publishedKeys.privateKey) {
  const idToken = await new SignJWT({
    iss: `${origin}/tenant-1/v2.0`,
    tid: "tenant-1",
    aud: "client",
    sub: "subject",
    nonce: checks.nonce,
    ...claims,
  })
    .setProtectedHeader({ alg: "RS256" })
    .setIssuedAt()
    .setExpirationTime("5m")
    .sign(privateKey)
  const responsesByPath = {
    "/common/v2.0/.well-known/openid-configuration": {
      issuer: `${origin}/{tenantid}/v2.0`,
      token_endpoint: `${origin}/token`,
      jwks_uri: `${origin}/keys`,
    },
    "/token": { token_type: "Bearer", access_token: "unused", id_token: idToken },
    "/keys": { keys: [await exportJWK(publishedKeys.publicKey)] },
  }
  vi.stubGlobal("fetch", async (url) => Response.json(responsesByPath[new URL(url).pathname]))
  const config = loadConfig({
    DATABASE_URL: "postgres://unused",
    PUBLIC_URL: "https://api.loftline.test",
    MICROSOFT_CLIENT_ID: "client",
    MICROSOFT_CLIENT_SECRET: "secret",
  })
  const { microsoft } = createProviders(config, PUBLIC_PROVIDER_ENDPOINTS)
  return microsoft.exchangeCallback({ code: "code", state: checks.state }, checks)
}

test("a tenant's issuer matches Microsoft's template, and the address may be absent", async () => {
  expect(await exchangeIdToken({})).toEqual({ subject: "subject", email: null })
})

test.each([
  ["signature", {}, otherKeys.privateKey],
  ["iss", { tid: "tenant-2" }, undefined],
  ["aud", { aud: "other-client" }, undefined],
  ["nonce", { nonce: "other-nonce" }, undefined],
])("an ID token with a wrong %s is rejected", async (fieldName, claims, privateKey) => {
  await expect(exchangeIdToken(claims, privateKey)).rejects.toMatchObject({
    cause: { message: expect.stringContaining(fieldName) },
  })
})
