import { ROUTES } from "@loftline/api-contract"
import type { FastifyInstance } from "fastify"

import { prepareResultsQuery } from "./prepareResultsQuery"
import { getBearerTokenHash } from "../auth/sessions"
import type { ServerContext } from "../context"

export async function registerCloudResultRoutes(
  server: FastifyInstance,
  { database }: ServerContext,
) {
  const getResultsJson = prepareResultsQuery(database)
  server.route({
    ...ROUTES.listCloudResults,
    handler(request, reply) {
      // Fastify sends a string unvalidated. The import checked each result against the same schema.
      reply.type("application/json; charset=utf-8")
      return getResultsJson(getBearerTokenHash(request))
    },
  })
}
