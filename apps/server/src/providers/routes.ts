import formbody from "@fastify/formbody"
import {
  PROVIDER_IDS,
  type ProviderCallback,
  type ProviderId,
  type ProviderStartQuery,
  ROUTES,
  SIGN_IN_CANCELLED,
} from "@loftline/api-contract"
import type { FastifyBaseLogger } from "fastify"

import {
  consumeAuthorizationRequest,
  createAuthorizationRequest,
  createSignInCode,
  redeemSignInCode,
  upsertProviderUser,
} from "./signInRepository"
import { createSession } from "../auth/sessions"
import type { ServerContext } from "../context"
import { runTransaction } from "../database/connection"
import type { HttpServer } from "../http/createHttpServer"
import { ApiError, logError, resolveApiError } from "../http/errors"

/** OAuth's error for a declined request, and Apple's. */
const CANCELLATION_ERRORS = ["access_denied", "user_cancelled_authorize"]

function createAppUrl(
  { redirectUri, state }: ProviderStartQuery,
  outcome: { code: string } | { error: string },
): string {
  const url = new URL(redirectUri)
  for (const [name, value] of Object.entries({ ...outcome, state })) {
    url.searchParams.set(name, value)
  }
  return url.href
}

function mapProviderFailure<Result>(response: Promise<Result>, logger: FastifyBaseLogger) {
  return response.catch((error: unknown) => {
    logError(logger, error, "Identity provider request failed")
    throw new ApiError("providerFailed", "The identity provider did not confirm the sign-in")
  })
}

export async function registerProviderRoutes(
  server: HttpServer,
  { config, database, providers, rateLimiter }: ServerContext,
) {
  await server.register(formbody)

  function getProvider<Id extends ProviderId>(providerId: Id) {
    const provider = providers[providerId]
    if (!provider) throw new ApiError("providerNotConfigured", `${providerId} is not configured`)
    return provider
  }

  /** Resolves to the app's URL. Failures go there too, because a browser cannot present them. */
  async function completeAuthorization(
    providerId: ProviderId,
    response: ProviderCallback,
    logger: FastifyBaseLogger,
  ): Promise<string> {
    const authorization = await consumeAuthorizationRequest(database, providerId, response.state)
    const { appRequest } = authorization
    if (CANCELLATION_ERRORS.includes(response.error ?? "")) {
      return createAppUrl(appRequest, { error: SIGN_IN_CANCELLED })
    }
    try {
      const identity = await mapProviderFailure(
        getProvider(providerId).exchangeCallback(response, authorization),
        logger,
      )
      const code = await runTransaction(database, async (transaction) => {
        const user = await upsertProviderUser(transaction, providerId, identity)
        return createSignInCode(transaction, user.id, appRequest.codeChallenge)
      })
      return createAppUrl(appRequest, { code })
    } catch (error) {
      return createAppUrl(appRequest, { error: resolveApiError(error, logger).code })
    }
  }

  server.route({
    ...ROUTES.listProviders,
    handler: async () => ({ providers: PROVIDER_IDS.filter((id) => providers[id]) }),
  })

  server.route({
    ...ROUTES.startProviderSignIn,
    async handler({ params, query, ip, log }, reply) {
      if (!config.REDIRECT_URIS.includes(query.redirectUri)) {
        throw new ApiError("invalidRedirectUri", "redirectUri is not listed in REDIRECT_URIS")
      }
      try {
        const provider = getProvider(params.provider)
        await rateLimiter.limitNetwork(ip)
        const checks = await createAuthorizationRequest(database, params.provider, query)
        return reply.redirect(
          await mapProviderFailure(provider.createAuthorizationUrl(checks), log),
          303,
        )
      } catch (error) {
        return reply.redirect(createAppUrl(query, { error: resolveApiError(error, log).code }), 303)
      }
    },
  })

  server.route({
    ...ROUTES.receiveProviderRedirect,
    handler: async ({ params, query, log }, reply) =>
      reply.redirect(await completeAuthorization(params.provider, query, log), 303),
  })

  server.route({
    ...ROUTES.receiveProviderFormPost,
    handler: async ({ params, body, log }, reply) =>
      reply.redirect(await completeAuthorization(params.provider, body, log), 303),
  })

  server.route({
    ...ROUTES.authenticateWithProvider,
    async handler({ body, ip, log }) {
      await rateLimiter.limitNetwork(ip)
      if ("code" in body) return redeemSignInCode(database, body.code, body.codeVerifier)
      const identity = await mapProviderFailure(
        getProvider("apple").exchangeNativeCode(body.appleAuthorizationCode, body.nonce),
        log,
      )
      return runTransaction(database, async (transaction) =>
        createSession(transaction, await upsertProviderUser(transaction, "apple", identity)),
      )
    },
  })
}
