import { hash, randomBytes, randomInt } from "node:crypto"

import { RECOVERY_CODE_ALPHABET, RECOVERY_CODE_LENGTH } from "@loftline/api-contract"

export function generateSecret(): string {
  return randomBytes(32).toString("base64url")
}

/** For random secrets only, which need no salt. It is also PKCE's S256 transformation. */
export function hashSecret(secret: string): string {
  return hash("sha256", secret, "base64url")
}

export function generateRecoveryCode() {
  const characters = Array.from({ length: RECOVERY_CODE_LENGTH }, () =>
    RECOVERY_CODE_ALPHABET.charAt(randomInt(RECOVERY_CODE_ALPHABET.length)),
  ).join("")
  return {
    recoveryCode: characters.replace(/.{4}(?!$)/g, "$&-"),
    recoveryCodeHash: hashSecret(characters),
  }
}
