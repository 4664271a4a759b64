import { requireDatabaseUrl } from "./databaseUrl"

requireDatabaseUrl()
