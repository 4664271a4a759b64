import { generateKeyPairSync, randomBytes } from "node:crypto"

import { expect, test } from "vitest"

import { replaceDatabaseName } from "../../../scripts/databaseUrl"
import { loadConfig } from "../src/config"

const DATABASE_URL = "postgres://localhost/loftline"

test("DATABASE_URL alone gives a server with no providers, origins or trusted proxies", () => {
  expect(loadConfig({ DATABASE_URL, PORT: "", GOOGLE_CLIENT_ID: "" })).toEqual({
    DATABASE_URL,
    HOST: "0.0.0.0",
    PORT: 3000,
    LOG_LEVEL: "info",
    CORS_ORIGINS: [],
    REDIRECT_URIS: ["app.loftline://sign-in"],
    TRUST_PROXY: [],
  })
})

test.each([
  [{ DATABASE_URL: undefined }, "DATABASE_URL"],
  [{ DATABASE_URL: "mysql://localhost" }, "DATABASE_URL"],
  [{ PORT: "http" }, "PORT"],
  [{ CORS_ORIGINS: "*" }, "CORS_ORIGINS"],
  [{ TRUST_PROXY: "true" }, "TRUST_PROXY"],
  [{ GOOGLE_CLIENT_ID: "id" }, "GOOGLE_CLIENT_SECRET"],
  [{ MICROSOFT_CLIENT_ID: "id", MICROSOFT_CLIENT_SECRET: "secret" }, "PUBLIC_URL"],
  [{ APPLE_CLIENT_ID: "id", APPLE_PRIVATE_KEY: "not a key" }, "APPLE_PRIVATE_KEY"],
  [{ APPLE_CLIENT_ID: "id", TOKEN_ENCRYPTION_KEY: "c2hvcnQ=" }, "TOKEN_ENCRYPTION_KEY"],
])("%j is rejected with a message that names %s", (environment, variableName) => {
  expect(() => loadConfig({ DATABASE_URL, ...environment })).toThrow(variableName)
})

test("spaces, trailing slashes and escaped line breaks in values are accepted", () => {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" })
  const { apple, CORS_ORIGINS } = loadConfig({
    DATABASE_URL,
    CORS_ORIGINS: " https://a.example/, https://b.example ",
    PUBLIC_URL: "https://api.example/",
    APPLE_CLIENT_ID: "id",
    APPLE_TEAM_ID: "team",
    APPLE_KEY_ID: "key",
    APPLE_PRIVATE_KEY: privateKey.export({ format: "pem", type: "pkcs8" }).replaceAll("\n", "\\n"),
    TOKEN_ENCRYPTION_KEY: `${randomBytes(32).toString("base64")}\n`,
  })
  expect(CORS_ORIGINS).toEqual(["https://a.example", "https://b.example"])
  expect(apple.PUBLIC_URL).toBe("https://api.example")
  expect(apple.APPLE_PRIVATE_KEY.equals(privateKey)).toBe(true)
})

test.each([
  [
    "postgres://user:pass@host:5432/app?sslmode=require",
    "postgres://user:pass@host:5432/test?sslmode=require",
  ],
  ["postgresql://host", "postgresql://host/test"],
  ["postgres://user@/app?host=/run/postgresql", "postgres://user@/test?host=/run/postgresql"],
])("a temporary database beside %s is at %s", (databaseUrl, expectedUrl) => {
  expect(replaceDatabaseName(databaseUrl, "test")).toBe(expectedUrl)
})
