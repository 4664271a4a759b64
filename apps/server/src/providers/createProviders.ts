import { type ProviderId, ROUTES } from "@loftline/api-contract"
import * as openid from "openid-client"

import type { Config } from "../config"
import { createAppleProvider } from "./appleProvider"
import { createOpenIdProvider, readIdTokenIdentity } from "./openIdProvider"

const PROVIDER_TIMEOUT_SECONDS = 5

export interface ProviderEndpoints {
  appleMetadata: openid.ServerMetadata
  issuers: Record<"google" | "microsoft", string>
  /** Applied to each openid-client configuration. */
  clientExtensions: ((client: openid.Configuration) => void)[]
}

export const PUBLIC_PROVIDER_ENDPOINTS: ProviderEndpoints = {
  appleMetadata: {
    issuer: "https://appleid.apple.com",
    authorization_endpoint: "https://appleid.apple.com/auth/authorize",
    token_endpoint: "https://appleid.apple.com/auth/token",
    revocation_endpoint: "https://appleid.apple.com/auth/revoke",
    jwks_uri: "https://appleid.apple.com/auth/keys",
  },
  issuers: {
    google: "https://accounts.google.com",
    // openid-client resolves this issuer's {tenantid} template only after discovery.
    microsoft: "https://login.microsoftonline.com/common/v2.0",
  },
  clientExtensions: [],
}

export type Providers = ReturnType<typeof createProviders>

export function getCallbackUrl(publicUrl: string, providerId: ProviderId): string {
  return publicUrl + ROUTES.receiveProviderRedirect.url.replace(":provider", providerId)
}

/** Sends no request: each provider is first contacted when someone signs in with it. */
export function createProviders(
  { apple, google, microsoft }: Config,
  endpoints: ProviderEndpoints,
) {
  // Without enableNonRepudiationChecks, openid-client does not verify ID token signatures.
  const extensions = [openid.enableNonRepudiationChecks, ...endpoints.clientExtensions]

  function createDiscoveredProvider(
    providerId: keyof ProviderEndpoints["issuers"],
    publicUrl: string,
    clientId: string,
    clientSecret: string,
  ) {
    let client: openid.Configuration | undefined
    return createOpenIdProvider({
      callbackUrl: getCallbackUrl(publicUrl, providerId),
      parameters: { scope: "openid email", prompt: "select_account" },
      usesPkce: true,
      getClient: async () =>
        (client ??= await openid.discovery(
          new URL(endpoints.issuers[providerId]),
          clientId,
          clientSecret,
          undefined,
          { execute: extensions, timeout: PROVIDER_TIMEOUT_SECONDS },
        )),
      readIdentity: readIdTokenIdentity,
    })
  }

  return {
    apple:
      apple &&
      createAppleProvider(apple, {
        callbackUrl: getCallbackUrl(apple.PUBLIC_URL, "apple"),
        metadata: endpoints.appleMetadata,
        configureClient(client) {
          client.timeout = PROVIDER_TIMEOUT_SECONDS
          for (const applyExtension of extensions) applyExtension(client)
        },
      }),
    google:
      google &&
      createDiscoveredProvider(
        "google",
        google.PUBLIC_URL,
        google.GOOGLE_CLIENT_ID,
        google.GOOGLE_CLIENT_SECRET,
      ),
    microsoft:
      microsoft &&
      createDiscoveredProvider(
        "microsoft",
        microsoft.PUBLIC_URL,
        microsoft.MICROSOFT_CLIENT_ID,
        microsoft.MICROSOFT_CLIENT_SECRET,
      ),
  }
}
