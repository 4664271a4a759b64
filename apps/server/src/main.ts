import { loadConfig } from "./config"
import { createServer } from "./createServer"
import { runCommand, waitForStopSignal } from "./processLifecycle"
import { PUBLIC_PROVIDER_ENDPOINTS } from "./providers/createProviders"

runCommand(async () => {
  const config = loadConfig(process.env)
  const { server } = await createServer(config, PUBLIC_PROVIDER_ENDPOINTS)
  await Promise.all([waitForStopSignal(), server.listen({ host: config.HOST, port: config.PORT })])
  server.log.info("Shutting down")
  await server.close()
})
