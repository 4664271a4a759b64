import { ERROR_STATUSES, type ErrorCode, MAX_BODY_BYTES } from "@loftline/api-contract"
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from "fastify"

import { isDatabaseUnavailable, unwrapQueryError } from "../database/connection"

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, number> = {},
  ) {
    super(message)
  }
}

/** Logs fixed fields only: the other properties of library errors can hold tokens or addresses. */
export function logError(logger: FastifyBaseLogger, thrown: unknown, summary: string): void {
  const { name, code, message, stack } = unwrapQueryError(thrown) as NodeJS.ErrnoException
  logger.error({ error: { name, code, message, stack } }, summary)
}

/** Maps anything thrown to the error that the client receives, and logs server-side failures. */
export function resolveApiError(error: unknown, logger: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) return error
  if (error instanceof Error && "statusCode" in error && Number(error.statusCode) < 500) {
    return error.statusCode === ERROR_STATUSES.bodyTooLarge
      ? new ApiError("bodyTooLarge", `The request body exceeds ${MAX_BODY_BYTES} bytes`)
      : new ApiError("invalidRequest", error.message)
  }
  logError(logger, error, "Request failed")
  return isDatabaseUnavailable(error)
    ? new ApiError("serviceUnavailable", "The database is unavailable", { "retry-after": 5 })
    : new ApiError("internalError", "Internal server error")
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, headers } = resolveApiError(error, request.log)
  reply.code(ERROR_STATUSES[code]).headers(headers).send({ code, message })
}
