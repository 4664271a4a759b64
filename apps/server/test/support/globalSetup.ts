import { requireDatabaseUrl } from "../../../../scripts/databaseUrl"

export async function setup() {
  requireDatabaseUrl()
  // The process tests run the production bundle.
  await import("../../scripts/build")
}
