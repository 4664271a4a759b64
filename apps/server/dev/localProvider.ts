import { generateKeyPairSync } from "node:crypto"
import { createServer } from "node:http"

import type { ProviderId } from "@loftline/api-contract"
import { jwtVerify } from "jose"
import Provider, { type ClientMetadata, interactionPolicy } from "oidc-provider"
import { allowInsecureRequests } from "openid-client"

import { handleLogin } from "./localProviderLogin"
import { listenOnLoopback, LOOPBACK_HOST } from "./loopback"
import { generateSecret } from "../src/auth/secrets"
import { getCallbackUrl, type ProviderEndpoints } from "../src/providers/createProviders"

const APPLE_TEAM_ID = "LOCALTEAM"
const CLIENT_PROVIDERS: Record<string, ProviderId> = {
  google: "google",
  microsoft: "microsoft",
  apple: "apple",
  "apple-native": "apple",
}

const isAppleClient = ({ clientId }: { clientId: string }) => CLIENT_PROVIDERS[clientId] === "apple"

/**
 * Starts one OpenID provider that stands in for Apple, Google and Microsoft. Returns the endpoints
 * and the environment variables that point the server at `serverUrl` to it.
 */
export async function startLocalProvider(serverUrl: string, port = 0) {
  const httpServer = createServer()
  const issuer = `http://${LOOPBACK_HOST}:${await listenOnLoopback(httpServer, port)}`
  const clientSecret = generateSecret()
  const appleKeys = generateKeyPairSync("ec", { namedCurve: "P-256" })
  const signingKey = generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey

  const policy = interactionPolicy.base()
  const showFormCheck = new interactionPolicy.Check(
    "show_form",
    "Every sign-in shows the form",
    (context) => !context.oidc.result,
  )
  policy.add(
    new interactionPolicy.Prompt({ name: "select_account", requestable: true }, showFormCheck),
    0,
  )

  const provider = new Provider(issuer, {
    clients: Object.entries(CLIENT_PROVIDERS).map(([clientId, providerId]): ClientMetadata => ({
      client_id: clientId,
      client_secret: clientSecret,
      grant_types: ["authorization_code", "refresh_token"],
      redirect_uris: [getCallbackUrl(serverUrl, providerId)],
      token_endpoint_auth_method: "client_secret_post",
    })),
    claims: { email: ["email"] },
    // The three real providers put the address in the ID token.
    conformIdTokenClaims: false,
    cookies: { keys: [generateSecret()] },
    features: {
      devInteractions: { enabled: false },
      revocation: {
        enabled: true,
        allowedPolicy: (_context, client, token) => client.clientId === token.clientId,
      },
    },
    findAccount: (_context, email) => ({ accountId: email, claims: () => ({ sub: email, email }) }),
    interactions: { policy },
    issueRefreshToken: (_context, client) => isAppleClient(client),
    jwks: { keys: [signingKey.export({ format: "jwk" })] },
    pkce: { required: (_context, client) => !isAppleClient(client) },
    // The default error page loads a font from the internet.
    renderError(context, error) {
      context.type = "json"
      context.body = error
    },
    ttl: Object.fromEntries(
      ["AccessToken", "Grant", "IdToken", "Interaction", "RefreshToken", "Session"].map((name) => [
        name,
        3600,
      ]),
    ),
  })

  // Apple's client secret is a JWT signed with the team's key, not a shared string.
  provider.Client.prototype.compareClientSecret = async function (secret: string) {
    if (!isAppleClient(this)) return secret === clientSecret
    const claims = { issuer: APPLE_TEAM_ID, subject: this.clientId, audience: issuer }
    return jwtVerify(secret, appleKeys.publicKey, claims).then(Boolean, () => false)
  }

  const handleProtocolRequest = provider.callback()
  httpServer.on("request", (request, response) =>
    request.url?.startsWith("/interaction/")
      ? handleLogin(provider, request, response).catch((error) =>
          response.writeHead(400, { "content-type": "text/plain" }).end(String(error)),
        )
      : handleProtocolRequest(request, response),
  )

  const endpoints: ProviderEndpoints = {
    appleMetadata: {
      issuer,
      authorization_endpoint: `${issuer}/auth`,
      token_endpoint: `${issuer}/token`,
      revocation_endpoint: `${issuer}/token/revocation`,
      jwks_uri: `${issuer}/jwks`,
    },
    issuers: { google: issuer, microsoft: issuer },
    clientExtensions: [allowInsecureRequests],
  }
  return {
    provider,
    endpoints,
    environment: {
      PUBLIC_URL: serverUrl,
      GOOGLE_CLIENT_ID: "google",
      GOOGLE_CLIENT_SECRET: clientSecret,
      MICROSOFT_CLIENT_ID: "microsoft",
      MICROSOFT_CLIENT_SECRET: clientSecret,
      APPLE_CLIENT_ID: "apple",
      APPLE_BUNDLE_ID: "apple-native",
      APPLE_TEAM_ID,
      APPLE_KEY_ID: "LOCALKEY",
      APPLE_PRIVATE_KEY: String(appleKeys.privateKey.export({ format: "pem", type: "pkcs8" })),
      // Constant, so that tokens stored by an earlier run can still be decrypted.
      TOKEN_ENCRYPTION_KEY: Buffer.alloc(32, "development").toString("base64"),
    },
    close: () => httpServer.close().closeAllConnections(),
  }
}
