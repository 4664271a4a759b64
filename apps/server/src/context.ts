import type { RateLimiter } from "./auth/rateLimits"
import type { Config } from "./config"
import type { Database } from "./database/connection"
import type { Providers } from "./providers/createProviders"

/** What the routes of every feature receive. */
export interface ServerContext {
  config: Config
  database: Database
  providers: Providers
  rateLimiter: RateLimiter
}
