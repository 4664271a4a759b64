import { hash, verify } from "@node-rs/argon2"
import { dictionary } from "@zxcvbn-ts/language-common"

import { ApiError } from "../http/errors"

// The library's default algorithm is argon2id.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 }
const COMMON_PASSWORDS = new Set(dictionary.passwords)
// The list omits repetitions and sequences, which zxcvbn detects by rule.
const REPETITION_PATTERN = /^(.{1,3})\1+$/u
const SEQUENCES = ["abcdefghijklmnopqrstuvwxyz", "01234567890", "09876543210"]

/** Keyboards differ in how they encode an accented letter. */
const normalizePassword = (password: string) => password.normalize("NFKC")

export async function hashNewPassword(password: string): Promise<string> {
  const normalizedPassword = normalizePassword(password)
  const lowerCasePassword = normalizedPassword.toLowerCase()
  if (
    COMMON_PASSWORDS.has(lowerCasePassword) ||
    REPETITION_PATTERN.test(lowerCasePassword) ||
    SEQUENCES.some((sequence) => sequence.includes(lowerCasePassword))
  ) {
    throw new ApiError("passwordTooCommon", "password is a commonly used password")
  }
  return hash(normalizedPassword, ARGON2_OPTIONS)
}

/** Without `passwordHash` it does the same work, so that timing reveals no unknown address. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password))
  await hash(password, ARGON2_OPTIONS)
  return false
}
