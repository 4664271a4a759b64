import { z } from "zod"

/** The HTTP status of each error code. 401 means only that the bearer token is invalid. */
export const ERROR_STATUSES = {
  invalidRequest: 400,
  invalidCredentials: 400,
  invalidRecoveryCode: 400,
  invalidRedirectUri: 400,
  invalidSignInCode: 400,
  passwordTooCommon: 400,
  providerFailed: 400,
  invalidToken: 401,
  notFound: 404,
  providerNotConfigured: 404,
  emailTaken: 409,
  bodyTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  serviceUnavailable: 503,
} as const

export type ErrorCode = keyof typeof ERROR_STATUSES

export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[])

export const errorResponseSchema = z.object({
  code: errorCodeSchema,
  message: z.string().describe("For developers. Clients translate `code`."),
})
