import { spawn } from "node:child_process"
import { once } from "node:events"
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { setTimeout } from "node:timers/promises"
import { fileURLToPath } from "node:url"

import { LOOPBACK_HOST } from "./loopback"

const STARTUP_TIMEOUT_MS = 45_000

export const SERVER_DIRECTORY = fileURLToPath(new URL("..", import.meta.url))

/** Starts a server, by default the production bundle, on a free loopback port with a log file. */
export async function startServerProcess(
  environment: NodeJS.ProcessEnv,
  nodeArguments = ["dist/main.js"],
) {
  const logDirectory = mkdtempSync(path.join(tmpdir(), "loftline-server-"))
  const logPath = path.join(logDirectory, "server.log")
  const logDescriptor = openSync(logPath, "w")
  const connectionVariables = Object.entries(process.env).filter(([name]) =>
    /^(PG|USER$|HOME$)/.test(name),
  )
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: {
      ...Object.fromEntries(connectionVariables),
      ...environment,
      HOST: LOOPBACK_HOST,
      PORT: "0",
    },
    stdio: ["ignore", logDescriptor, logDescriptor],
  })
  closeSync(logDescriptor)
  const readLog = () => readFileSync(logPath, "utf8")
  const exit = once(child, "exit")

  /** Resolves to the exit code. */
  async function stopProcess(): Promise<number | null> {
    child.kill("SIGTERM")
    await exit
    rmSync(logDirectory, { force: true, recursive: true })
    return child.exitCode
  }

  const deadline = AbortSignal.timeout(STARTUP_TIMEOUT_MS)
  while (child.exitCode === null && !deadline.aborted) {
    const url = /listening at (http:[^"\n]+)["\n]/.exec(readLog())?.[1]
    if (url) return { url, readLog, stopProcess }
    await setTimeout(25)
  }
  const error = new Error(`The server did not start; exit code ${child.exitCode}: ${readLog()}`)
  await stopProcess()
  throw error
}
