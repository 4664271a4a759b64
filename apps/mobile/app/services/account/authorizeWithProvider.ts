import {
  errorCodeSchema,
  type ProviderAuthRequest,
  type ProviderId,
  type ProviderStartQuery,
  ROUTES,
  SIGN_IN_CANCELLED,
} from "@loftline/api-contract"

import type { ApiFailure, ApiResult } from "../api/apiResult"
import type { AppServices } from "../appServices"

export type SignInFailure = ApiFailure | typeof SIGN_IN_CANCELLED

type Authorization = ApiResult<ProviderAuthRequest, SignInFailure>
type Services = Pick<AppServices, "account" | "createId">

const CANCELLATION = { ok: false, failure: SIGN_IN_CANCELLED } as const
const PROVIDER_FAILURE = { ok: false, failure: "providerFailed" } as const

async function authorizeInBrowser(
  { account, createId }: Services,
  providerId: ProviderId,
): Promise<Authorization> {
  const { api, redirectUri } = account
  const state = createId()
  // Two random UUIDs hold 244 bits.
  const codeVerifier = createId() + createId()
  const digest = await account.computeSha256Base64(codeVerifier)
  const codeChallenge = digest.replace(/\+/g, "-").replace(/\//g, "_").replace(/=/g, "")
  const query: ProviderStartQuery = { redirectUri, state, codeChallenge }
  const path = ROUTES.startProviderSignIn.url.replace(":provider", providerId)

  const startUrl = `${api.baseUrl}${path}?${new URLSearchParams(query)}`
  const responseUrl = await account.openAuthSession(startUrl, redirectUri)
  if (!responseUrl) return CANCELLATION
  const response = new URL(responseUrl).searchParams
  if (response.get("state") !== state) return PROVIDER_FAILURE
  const code = response.get("code")
  if (code) return { ok: true, data: { code, codeVerifier } }
  if (response.get("error") === SIGN_IN_CANCELLED) return CANCELLATION
  return {
    ok: false,
    failure: errorCodeSchema.catch("providerFailed").parse(response.get("error")),
  }
}

/** Runs the provider's own interface, and resolves to the body for `POST /auth/provider`. */
export async function authorizeWithProvider(
  services: Services,
  providerId: ProviderId,
): Promise<Authorization> {
  const { requestAppleCode } = services.account
  try {
    if (providerId !== "apple" || !requestAppleCode) {
      return await authorizeInBrowser(services, providerId)
    }
    const nonce = services.createId()
    const appleAuthorizationCode = await requestAppleCode(nonce)
    return appleAuthorizationCode
      ? { ok: true, data: { appleAuthorizationCode, nonce } }
      : CANCELLATION
  } catch {
    return PROVIDER_FAILURE
  }
}
