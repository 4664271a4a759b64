import * as openid from "openid-client"

import { hashSecret } from "../auth/secrets"

export interface AppleGrant {
  clientId: string
  encryptedToken: string
}

export interface Identity {
  subject: string
  email: string | null
  appleGrant?: AppleGrant
}

/** The server's own values for one authorization request; the app's never reach the provider. */
export interface AuthorizationChecks {
  state: string
  nonce: string
  codeVerifier: string
}

export type TokenResponse = openid.TokenEndpointResponse & openid.TokenEndpointResponseHelpers

interface OpenIdProviderOptions {
  callbackUrl: string
  parameters: Record<string, string>
  usesPkce: boolean
  getClient(): Promise<openid.Configuration>
  readIdentity(tokens: TokenResponse): Identity | Promise<Identity>
}

export function readIdTokenIdentity(tokens: TokenResponse): Identity {
  const claims = tokens.claims()
  if (!claims) throw new Error("The token response has no id_token")
  return { subject: claims.sub, email: typeof claims.email === "string" ? claims.email : null }
}

/** The authorization code flow against one OpenID provider. */
export function createOpenIdProvider(options: OpenIdProviderOptions) {
  const { callbackUrl, parameters, usesPkce, getClient, readIdentity } = options
  return {
    async createAuthorizationUrl({ state, nonce, codeVerifier }: AuthorizationChecks) {
      return openid.buildAuthorizationUrl(await getClient(), {
        ...parameters,
        ...(usesPkce && {
          code_challenge: hashSecret(codeVerifier),
          code_challenge_method: "S256",
        }),
        redirect_uri: callbackUrl,
        state,
        nonce,
      }).href
    },

    async exchangeCallback(response: Record<string, string>, checks: AuthorizationChecks) {
      const responseUrl = new URL(`${callbackUrl}?${new URLSearchParams(response)}`)
      return readIdentity(
        await openid.authorizationCodeGrant(await getClient(), responseUrl, {
          expectedState: checks.state,
          expectedNonce: checks.nonce,
          pkceCodeVerifier: usesPkce ? checks.codeVerifier : undefined,
        }),
      )
    },
  }
}
