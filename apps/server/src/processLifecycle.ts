import { unwrapQueryError } from "./database/connection"

const SHUTDOWN_TIMEOUT_MS = 10_000

function exitWithError(error: Error): never {
  console.error(unwrapQueryError(error).message)
  process.exit(1)
}

/** Runs an entry point, and reports its failure as a message and exit code 1. */
export function runCommand(runEntryPoint: () => Promise<void>): void {
  runEntryPoint().catch(exitWithError)
}

/**
 * Resolves on the first stop signal and starts the shutdown deadline. Later signals are ignored,
 * because Ctrl-C under npm delivers two.
 */
export async function waitForStopSignal(): Promise<void> {
  await new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, resolve)
  })
  const timeoutError = new Error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`)
  setTimeout(exitWithError, SHUTDOWN_TIMEOUT_MS, timeoutError).unref()
}
