import { defineConfig } from "vitest/config"

export default defineConfig({
  test: {
    globalSetup: "test/support/globalSetup.ts",
    hookTimeout: 60_000,
    maxWorkers: 2,
    silent: "passed-only",
    testTimeout: 60_000,
    unstubGlobals: true,
  },
})
