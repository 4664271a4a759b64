import type { ErrorCode } from "@loftline/api-contract"

/** `connection` covers being offline, a timeout, a 5xx and a reply that is not the server's. */
export type ApiFailure = ErrorCode | "connection"

export type ApiResult<Data, Failure = ApiFailure> =
  { ok: true; data: Data } | { ok: false; failure: Failure }

export const CONNECTION_FAILURE = { ok: false, failure: "connection" } as const
