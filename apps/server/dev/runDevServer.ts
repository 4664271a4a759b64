import { APP_REDIRECT_URI } from "@loftline/api-contract"

import { startLocalProvider } from "./localProvider"
import { LOOPBACK_HOST } from "./loopback"
import { seedTestLogin } from "./seedTestLogin"
import { TEST_LOGIN } from "./testLogin"
import { loadConfig } from "../src/config"
import { createServer } from "../src/createServer"
import { waitForStopSignal } from "../src/processLifecycle"

/**
 * Runs the server on loopback until a stop signal, with the test login, the browser preview's
 * origins (PREVIEW_PORT) and a local identity provider on the port after the server's.
 */
export async function runDevServer(environment: NodeJS.ProcessEnv): Promise<void> {
  const { PORT, CORS_ORIGINS } = loadConfig(environment)
  const serverUrl = `http://${LOOPBACK_HOST}:${PORT}`
  const previewOrigins = ["localhost", LOOPBACK_HOST].map(
    (host) => `http://${host}:${environment.PREVIEW_PORT ?? 8081}`,
  )
  const localProvider = await startLocalProvider(serverUrl, PORT + 1)
  const config = loadConfig({
    LOG_LEVEL: "warn",
    ...environment,
    ...localProvider.environment,
    CORS_ORIGINS: [...CORS_ORIGINS, ...previewOrigins].join(),
    REDIRECT_URIS: [APP_REDIRECT_URI, ...previewOrigins.map((origin) => `${origin}/`)].join(),
  })
  const { server, context } = await createServer(config, localProvider.endpoints)
  const stopSignal = waitForStopSignal()
  const disableTestLogin = await seedTestLogin(context.database)
  try {
    await server.listen({ host: LOOPBACK_HOST, port: PORT })
    console.log(`Account server: ${serverUrl} (login: ${TEST_LOGIN.email}, ${TEST_LOGIN.password})`)
    await stopSignal
  } finally {
    await disableTestLogin()
    localProvider.close()
    // A browser's idle preconnections would otherwise delay the shutdown.
    server.server.closeAllConnections()
    await server.close()
  }
}
