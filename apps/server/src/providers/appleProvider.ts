import { compactDecrypt, CompactEncrypt, SignJWT } from "jose"
import * as openid from "openid-client"

import type { AppleConfig } from "../config"
import {
  type AppleGrant,
  createOpenIdProvider,
  type Identity,
  readIdTokenIdentity,
  type TokenResponse,
} from "./openIdProvider"

interface AppleProviderOptions {
  callbackUrl: string
  metadata: openid.ServerMetadata
  configureClient(client: openid.Configuration): void
}

/** The browser flow uses the Services ID as its client ID; the native sheet uses the bundle ID. */
export function createAppleProvider(
  config: AppleConfig,
  { callbackUrl, metadata, configureClient }: AppleProviderOptions,
) {
  async function createClient(clientId: string) {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: "ES256", kid: config.APPLE_KEY_ID })
      .setIssuer(config.APPLE_TEAM_ID)
      .setSubject(clientId)
      .setAudience(metadata.issuer)
      .setIssuedAt()
      .setExpirationTime("5m")
      .sign(config.APPLE_PRIVATE_KEY)
    const client = new openid.Configuration(metadata, clientId, clientSecret)
    configureClient(client)
    return client
  }

  async function readIdentity(clientId: string, tokens: TokenResponse): Promise<Identity> {
    const identity = readIdTokenIdentity(tokens)
    if (!tokens.refresh_token) return identity
    const encryptedToken = await new CompactEncrypt(Buffer.from(tokens.refresh_token))
      .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
      .encrypt(config.TOKEN_ENCRYPTION_KEY)
    return { ...identity, appleGrant: { clientId, encryptedToken } }
  }

  return {
    ...createOpenIdProvider({
      callbackUrl,
      parameters: { scope: "openid email", response_mode: "form_post" },
      // Apple does not document PKCE, so the flow relies on state and nonce.
      usesPkce: false,
      getClient: () => createClient(config.APPLE_CLIENT_ID),
      readIdentity: (tokens) => readIdentity(config.APPLE_CLIENT_ID, tokens),
    }),

    async exchangeNativeCode(code: string, expectedNonce: string): Promise<Identity> {
      const client = await createClient(config.APPLE_BUNDLE_ID)
      const tokens = await openid.genericGrantRequest(client, "authorization_code", { code })
      if (tokens.claims()?.nonce !== expectedNonce) {
        throw new Error("The nonce of Apple's ID token differs from the request's nonce")
      }
      return readIdentity(config.APPLE_BUNDLE_ID, tokens)
    },

    async revokeGrant({ clientId, encryptedToken }: AppleGrant): Promise<void> {
      const { plaintext } = await compactDecrypt(encryptedToken, config.TOKEN_ENCRYPTION_KEY)
      await openid.tokenRevocation(
        await createClient(clientId),
        Buffer.from(plaintext).toString(),
        {
          token_type_hint: "refresh_token",
        },
      )
    },
  }
}
