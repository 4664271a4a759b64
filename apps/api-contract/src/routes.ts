import { z } from "zod"

import {
  authResponseSchema,
  emailAuthRequestSchema,
  providerAuthRequestSchema,
  providerCallbackSchema,
  providerIdSchema,
  providerStartQuerySchema,
  sessionSchema,
} from "./auth"
import { accountExportSchema, cloudResultListSchema } from "./cloudResults"
import { errorResponseSchema } from "./errors"
import { helpArticleSchema, languageQuerySchema } from "./help"

export const MAX_BODY_BYTES = 16_000

const security = [{ bearerToken: [] }]
const providerParamsSchema = z.object({ provider: providerIdSchema })
const redirectResponses = { 303: z.undefined().describe("Redirect"), default: errorResponseSchema }

function createResponses<Schema extends z.ZodType>(successSchema: Schema) {
  return { 200: successSchema, default: errorResponseSchema }
}

/** Every route, in the shape of Fastify's route options. The OpenAPI document derives from it. */
export const ROUTES = {
  authenticateWithEmail: {
    method: "POST",
    url: "/auth/email",
    schema: {
      summary: "Sign in, sign up, or set a new password with a recovery code",
      body: emailAuthRequestSchema,
      response: createResponses(authResponseSchema),
    },
  },
  listProviders: {
    method: "GET",
    url: "/auth/providers",
    schema: {
      summary: "List the configured identity providers",
      // Strings, so that a provider added later does not break installed apps.
      response: createResponses(z.object({ providers: z.array(z.string()) })),
    },
  },
  startProviderSignIn: {
    method: "GET",
    url: "/auth/provider/:provider/start",
    schema: {
      summary: "Redirect the system browser to the provider",
      params: providerParamsSchema,
      querystring: providerStartQuerySchema,
      response: redirectResponses,
    },
  },
  receiveProviderRedirect: {
    method: "GET",
    url: "/auth/provider/:provider/callback",
    schema: {
      summary: "Validate the provider's response and redirect to the app with a single-use code",
      params: providerParamsSchema,
      querystring: providerCallbackSchema,
      response: redirectResponses,
    },
  },
  receiveProviderFormPost: {
    method: "POST",
    url: "/auth/provider/:provider/callback",
    schema: {
      summary: "The callback for response_mode=form_post",
      consumes: ["application/x-www-form-urlencoded"],
      params: providerParamsSchema,
      body: providerCallbackSchema,
      response: redirectResponses,
    },
  },
  authenticateWithProvider: {
    method: "POST",
    url: "/auth/provider",
    schema: {
      summary: "Exchange a single-use code, or Apple's native authorization code, for a session",
      body: providerAuthRequestSchema,
      response: createResponses(sessionSchema),
    },
  },
  deleteSession: {
    method: "DELETE",
    url: "/auth/session",
    schema: {
      summary: "Sign out",
      security,
      response: createResponses(z.object({ deleted: z.literal(true) })),
    },
  },
  listCloudResults: {
    method: "GET",
    url: "/cloud-results",
    schema: {
      summary: "List the account's cloud results, newest first",
      security,
      response: createResponses(cloudResultListSchema),
    },
  },
  exportAccount: {
    method: "GET",
    url: "/account/export",
    schema: {
      summary: "Export the account and its cloud results",
      security,
      querystring: languageQuerySchema,
      response: createResponses(accountExportSchema),
    },
  },
  deleteAccount: {
    method: "DELETE",
    url: "/account",
    schema: {
      summary: "Delete the account, its sessions and its cloud results",
      security,
      // A body, because a captive portal's empty 2xx reply must not count as a confirmation.
      response: createResponses(z.object({ deleted: z.literal(true) })),
    },
  },
  listHelpArticles: {
    method: "GET",
    url: "/help",
    schema: {
      summary: "List the help articles in one language",
      querystring: languageQuerySchema,
      response: createResponses(z.object({ articles: z.array(helpArticleSchema) })),
    },
  },
  getHealth: {
    method: "GET",
    url: "/health",
    schema: {
      summary: "Check that the server can reach its database",
      response: createResponses(z.object({ status: z.literal("ok") })),
    },
  },
} as const
