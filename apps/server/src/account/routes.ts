import { type CloudResult, ROUTES } from "@loftline/api-contract"
import { eq } from "drizzle-orm"

import { deleteEmailCounters } from "../auth/rateLimits"
import { getBearerTokenHash, getSessionUser } from "../auth/sessions"
import { prepareResultsQuery } from "../cloudResults/prepareResultsQuery"
import type { ServerContext } from "../context"
import { runTransaction } from "../database/connection"
import { users } from "../database/schema"
import type { HttpServer } from "../http/createHttpServer"
import { queueAppleRevocations } from "../providers/appleRevocations"

const EXPORT_NOTICES = {
  en: "This file holds your Loftline account and its cloud results. Fits saved on your phone are never uploaded, so they are not included.",
  es: "Este archivo contiene tu cuenta de Loftline y sus resultados en la nube. Los ajustes guardados en tu teléfono nunca se suben, por eso no se incluyen.",
}

export async function registerAccountRoutes(server: HttpServer, { database }: ServerContext) {
  const getResultsJson = prepareResultsQuery(database)

  server.route({
    ...ROUTES.exportAccount,
    async handler(request) {
      const tokenHash = getBearerTokenHash(request)
      return {
        exportedAt: new Date().toISOString(),
        notice: EXPORT_NOTICES[request.query.lang],
        user: await getSessionUser(database, tokenHash),
        cloudResults: JSON.parse(await getResultsJson(tokenHash)) as CloudResult[],
      }
    },
  })

  server.route({
    ...ROUTES.deleteAccount,
    async handler(request) {
      const user = await getSessionUser(database, getBearerTokenHash(request))
      await runTransaction(database, async (transaction) => {
        // The lock stops a concurrent sign-in from storing a token that would never be revoked.
        await transaction.select().from(users).where(eq(users.id, user.id)).for("update")
        await queueAppleRevocations(transaction, user.id)
        await transaction.delete(users).where(eq(users.id, user.id))
        if (user.provider === "email" && user.email) {
          await deleteEmailCounters(transaction, user.email)
        }
      })
      return { deleted: true } as const
    },
  })
}
