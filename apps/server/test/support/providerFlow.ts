import { APP_REDIRECT_URI } from "@loftline/api-contract"

import { PUBLIC_URL } from "./testServer"
import { submitLocalLogin } from "../../dev/submitLocalLogin"
import { generateSecret, hashSecret } from "../../src/auth/secrets"

export async function startAuthorization(api, providerId, redirectUri = APP_REDIRECT_URI) {
  const [state, codeVerifier] = [generateSecret(), generateSecret()]
  const response = await api.sendRequest("GET", `/auth/provider/${providerId}/start`, {
    query: { redirectUri, state, codeChallenge: hashSecret(codeVerifier) },
  })
  return { state, codeVerifier, response }
}

export async function sendCallback(api, callback) {
  return api.sendRequest(callback.method, callback.url.replace(PUBLIC_URL, ""), {
    headers: Object.fromEntries(callback.headers),
    body: await callback.clone().text(),
  })
}

/** Runs the browser's part of a sign-in, up to the redirect to the app. */
export async function authorize(api, providerId, form) {
  const { state, codeVerifier, response } = await startAuthorization(api, providerId)
  const callback = await submitLocalLogin(response.headers.location, form)
  const { status, headers } = await sendCallback(api, callback)
  const appUrl = new URL(headers.location)
  return { status, appUrl, callback, state, codeVerifier, code: appUrl.searchParams.get("code") }
}

export function redeemCode(api, { code, codeVerifier }) {
  return api.sendRequest("POST", "/auth/provider", { body: { code, codeVerifier } })
}

export async function signInWithProvider(api, providerId, email) {
  return (await redeemCode(api, await authorize(api, providerId, { email }))).body
}

/** Obtains what Apple's sheet gives the app: a code for the bundle ID, bound to `nonce`. */
export async function requestNativeAppleCode(api, email, nonce) {
  const { endpoints, environment } = api.localProvider
  const query = new URLSearchParams({
    client_id: environment.APPLE_BUNDLE_ID,
    response_type: "code",
    scope: "openid email",
    nonce,
  })
  const authorizationUrl = `${endpoints.appleMetadata.authorization_endpoint}?${query}`
  return new URL((await submitLocalLogin(authorizationUrl, { email })).url).searchParams.get("code")
}
