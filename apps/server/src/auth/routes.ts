import { ROUTES } from "@loftline/api-contract"

import { authenticateWithEmail } from "./emailAuth"
import { deleteSession, getBearerTokenHash } from "./sessions"
import type { ServerContext } from "../context"
import type { HttpServer } from "../http/createHttpServer"

export async function registerAuthRoutes(
  server: HttpServer,
  { database, rateLimiter }: ServerContext,
) {
  server.route({
    ...ROUTES.authenticateWithEmail,
    handler: ({ body, ip }) =>
      rateLimiter.limitEmailAttempt(body.email, ip, () => authenticateWithEmail(database, body)),
  })

  server.route({
    ...ROUTES.deleteSession,
    async handler(request) {
      await deleteSession(database, getBearerTokenHash(request))
      return { deleted: true } as const
    },
  })
}
