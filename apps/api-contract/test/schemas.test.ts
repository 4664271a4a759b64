import fc from "fast-check"
import { expect, test } from "vitest"

import {
  cloudResultSchema,
  emailAuthRequestSchema,
  RECOVERY_CODE_ALPHABET,
  RECOVERY_CODE_LENGTH,
  recoveryCodeSchema,
} from "../src"

const signUpRequest = { mode: "signUp", email: "ana@example.com", password: " eight words " }

test("an address loses its case and surrounding spaces, and a password keeps both", () => {
  expect(
    emailAuthRequestSchema.parse({ ...signUpRequest, email: "\u00a0Ana@Example.COM\n" }),
  ).toEqual(signUpRequest)
})

test.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])("a new password of %i characters is accepted: %s", (length, isAccepted) => {
  const request = { ...signUpRequest, password: "x".repeat(length) }
  expect(emailAuthRequestSchema.safeParse(request).success).toBe(isAccepted)
})

test("a recovery code copied from paper parses to the issued code", () => {
  const codeArbitrary = fc.string({
    unit: fc.constantFrom(...RECOVERY_CODE_ALPHABET),
    minLength: RECOVERY_CODE_LENGTH,
    maxLength: RECOVERY_CODE_LENGTH,
  })
  fc.assert(
    fc.property(codeArbitrary, fc.constantFrom("", " ", "-", "–", "\r\n"), (code, separator) => {
      const typedCode = code.match(/.{4}/g).join(separator).toLowerCase()
      expect(recoveryCodeSchema.parse(typedCode.replaceAll("0", "o").replaceAll("1", "l"))).toBe(
        code,
      )
    }),
    { seed: 1 },
  )
})

const sideTarget = { position: "side", minCm: 10, midCm: 11.5, maxCm: 13 }

test.each([
  [[sideTarget], true],
  [[], false],
  [[sideTarget, sideTarget], false],
  [[{ ...sideTarget, midCm: 14 }], false],
  [[{ ...sideTarget, maxCm: 19 }], false],
])("the targets %j are accepted: %s", (targets, isAccepted) => {
  const result = {
    id: "result-1",
    userId: "0b1e9f0c-5a57-4c2e-9d51-3f0d2a7c6b11",
    createdAt: "2026-11-02T08:30:00Z",
    summary: { targets, topVariantIds: [] },
  }
  expect(cloudResultSchema.safeParse(result).success).toBe(isAccepted)
})
