import { spawnSync } from "node:child_process"
import path from "node:path"

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2)
if (!outputDirectory) {
  console.error("Usage: npm run capture:screenshots -- <output directory> [Playwright arguments]")
  process.exit(2)
}

const { status } = spawnSync(
  "playwright",
  ["test", "--config", "e2e/screenshots.config.ts", ...playwrightArguments],
  {
    cwd: "apps/mobile",
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
    stdio: "inherit",
  },
)
process.exit(status ?? 1)
