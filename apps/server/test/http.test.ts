import { errorResponseSchema, MAX_BODY_BYTES, ROUTES } from "@loftline/api-contract"
import fc from "fast-check"
import { expect, test } from "vitest"

import { createFailure, PASSWORD, startTestServer } from "./support/testServer"

const ALLOWED_ORIGIN = "https://preview.example"
const JSON_HEADERS = { "content-type": "application/json" }
const api = await startTestServer({ CORS_ORIGINS: ALLOWED_ORIGIN, APPLE_CLIENT_ID: "" })

const createBody = (fields) =>
  JSON.stringify({ mode: "signUp", email: "ana@example.com", password: PASSWORD, ...fields })

test.each([
  ["truncated JSON", '{"mode":', 400, "invalidRequest"],
  ["an empty body", "", 400, "invalidRequest"],
  ["null", "null", 400, "invalidRequest"],
  ["a raw NUL", '{"mode":"\0"}', 400, "invalidRequest"],
  ["a NUL in the address", createBody({ email: "a\0@example.com" }), 400, "invalidRequest"],
  ["a NUL in the password", createBody({ password: `${PASSWORD}\0` }), 400, "invalidRequest"],
  ["an unknown mode", createBody({ mode: "register" }), 400, "invalidRequest"],
  ["a body over 16 kB", createBody({}).padEnd(MAX_BODY_BYTES + 1), 413, "bodyTooLarge"],
])("%s gets a 4xx with a code", async (_, body, status, code) => {
  for (const url of ["/auth/email", "/auth/provider"]) {
    const response = await api.sendRequest("POST", url, { body, headers: JSON_HEADERS })
    expect(response).toMatchObject(createFailure(status, code))
  }
})

test.each([
  ["/help?lang=%00", 400, "invalidRequest"],
  ["/auth/provider/%zz/start", 400, "invalidRequest"],
  ["/auth/provider/google/callback?state=%00", 400, "invalidRequest"],
  ["/missing", 404, "notFound"],
  ["/cloud-results", 401, "invalidToken"],
])("GET %s gets %i %s", async (url, status, code) => {
  expect(await api.sendRequest("GET", url)).toMatchObject(createFailure(status, code))
})

test("arbitrary field values never cause a 5xx", async () => {
  const valueArbitrary = fc.oneof(fc.string({ unit: "binary-ascii" }), fc.jsonValue())
  const requestArbitrary = fc.constantFrom(
    ["/auth/email", { mode: "signIn", email: "nobody@example.com", password: PASSWORD }],
    ["/auth/provider", { code: "code", codeVerifier: "v".repeat(43) }],
    ["/auth/provider/google/callback", { code: "code", state: "state" }],
  )
  await fc.assert(
    fc.asyncProperty(
      requestArbitrary,
      fc.nat(),
      valueArbitrary,
      async ([url, body], index, value) => {
        const fieldNames = Object.keys(body)
        const response = await api.sendRequest("POST", url, {
          body: { ...body, [fieldNames[index % fieldNames.length]]: value },
        })
        expect([400, 429]).toContain(response.status)
        expect(errorResponseSchema.safeParse(response.body).success).toBe(true)
      },
    ),
    { seed: 5 },
  )
})

test("an empty DELETE may carry a JSON content type", async () => {
  const { token } = await api.signUp()
  const response = await api.sendRequest("DELETE", "/account", { token, headers: JSON_HEADERS })
  expect(response.status).toBe(200)
})

test("CORS allows only the configured origins", async () => {
  const getAllowedOrigin = async (origin) => {
    const headers = { origin, "access-control-request-method": "DELETE" }
    const response = await api.sendRequest("OPTIONS", "/account", { headers })
    return response.headers["access-control-allow-origin"]
  }
  expect(await getAllowedOrigin(ALLOWED_ORIGIN)).toBe(ALLOWED_ORIGIN)
  expect(await getAllowedOrigin("https://other.example")).toBeUndefined()
})

test("a provider without configuration is neither listed nor usable", async () => {
  const { body } = await api.sendRequest("GET", "/auth/providers")
  expect(body).toEqual({ providers: ["google", "microsoft"] })
  const response = await api.sendRequest("POST", "/auth/provider", {
    body: { appleAuthorizationCode: "code", nonce: "n".repeat(16) },
  })
  expect(response).toMatchObject(createFailure(404, "providerNotConfigured"))
})

test("the OpenAPI document describes exactly the routes of the contract", async () => {
  const { paths } = (await api.sendRequest("GET", "/openapi.json")).body
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/, ":$1")}`,
    ),
  )
  const routes = Object.values(ROUTES).map(({ method, url }) => `${method} ${url}`)
  expect(operations.sort()).toEqual(routes.sort())
  expect(JSON.stringify(paths["/auth/email"].post.requestBody)).toContain("recoveryCode")
})

test("every help article and section exists in both languages", async () => {
  const [english, spanish] = await Promise.all(
    ["en", "es"].map(async (lang) => {
      const { body } = await api.sendRequest("GET", "/help", { query: { lang } })
      return body.articles.map(({ id, sections }) => [id, sections.length])
    }),
  )
  expect(english.length).toBeGreaterThanOrEqual(6)
  expect(spanish).toEqual(english)
})
