import { ROUTES } from "@loftline/api-contract"

import { prepareResultsQuery } from "./prepareResultsQuery"
import { getBearerTokenHash } from "../auth/sessions"
import type { ServerContext } from "../context"
import type { HttpServer } from "../http/createHttpServer"

export async function registerCloudResultRoutes(server: HttpServer, { database }: ServerContext) {
  const listResults = prepareResultsQuery(database)
  server.route({
    ...ROUTES.listCloudResults,
    // The import validated these rows against the response schema.
    serializerCompiler: () => JSON.stringify,
    handler: (request) => listResults(getBearerTokenHash(request)),
  })
}
