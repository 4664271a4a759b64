import { ROUTES } from "@loftline/api-contract"
import { sql } from "drizzle-orm"

import { registerAccountRoutes } from "./account/routes"
import { createRateLimiter } from "./auth/rateLimits"
import { registerAuthRoutes } from "./auth/routes"
import { registerCloudResultRoutes } from "./cloudResults/routes"
import type { Config } from "./config"
import type { ServerContext } from "./context"
import { openDatabase } from "./database/connection"
import { registerHelpRoutes } from "./help/routes"
import { createHttpServer, type HttpServer } from "./http/createHttpServer"
import { scheduleMaintenance } from "./maintenance"
import { migrateDatabase } from "./migrate"
import { createProviders, type ProviderEndpoints } from "./providers/createProviders"
import { registerProviderRoutes } from "./providers/routes"

async function registerHealthRoute(server: HttpServer, { database }: ServerContext) {
  server.route({
    ...ROUTES.getHealth,
    async handler() {
      await database.execute(sql`select 1`)
      return { status: "ok" } as const
    },
  })
}

/** Migrates the database and assembles the server, which the caller then starts with `listen`. */
export async function createServer(config: Config, providerEndpoints: ProviderEndpoints) {
  await migrateDatabase(config.DATABASE_URL)
  const database = openDatabase(config.DATABASE_URL)
  const context: ServerContext = {
    config,
    database,
    providers: createProviders(config, providerEndpoints),
    rateLimiter: createRateLimiter(database),
  }

  const server = createHttpServer(config)
  server.register(registerAuthRoutes, context)
  server.register(registerProviderRoutes, context)
  server.register(registerCloudResultRoutes, context)
  server.register(registerAccountRoutes, context)
  server.register(registerHelpRoutes)
  server.register(registerHealthRoute, context)

  const stopMaintenance = scheduleMaintenance(context, server.log)
  server.addHook("onClose", async () => {
    await stopMaintenance()
    await database.$client.end()
  })
  return { server, context }
}
