import { spawn } from "node:child_process"

const turboArguments = ["run", "dev"]
if (process.env.DATABASE_URL) {
  process.env.PORT ||= "3000"
  process.env.EXPO_PUBLIC_API_URL ||= `http://127.0.0.1:${process.env.PORT}`
} else {
  console.log("DATABASE_URL is not set: running the guest app without the account server.")
  turboArguments.push("--filter=@loftline/mobile")
}

// Metro binds only the first address of "localhost". Browsers reach the IPv4 one by either name.
process.env.NODE_OPTIONS = `--dns-result-order=ipv4first ${process.env.NODE_OPTIONS ?? ""}`

const turbo = spawn(process.execPath, [require.resolve("turbo/bin/turbo"), ...turboArguments], {
  stdio: "inherit",
})
for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => turbo.kill(signal))
turbo.on("exit", (exitCode) => process.exit(exitCode ?? 0))
