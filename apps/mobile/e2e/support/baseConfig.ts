import path from "node:path"

import type { PlaywrightTestConfig } from "@playwright/test"

import { BROWSER_TEST_SERVER, PREVIEW_BUILD_ENVIRONMENT, PREVIEW_URL } from "./environment"
import { getChromiumLaunchOptions } from "../../../../scripts/chromium"
import { requireDatabaseUrl } from "../../../../scripts/databaseUrl"

export const SMALL_VIEWPORT = { width: 320, height: 568 }
export const STANDARD_VIEWPORT = { width: 390, height: 844 }

/** Shared by the browser tests, the screenshot capture and the benchmarks. */
export const baseConfig: PlaywrightTestConfig = {
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  use: {
    actionTimeout: 20_000,
    baseURL: PREVIEW_URL,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: getChromiumLaunchOptions(),
    locale: "en-GB",
    viewport: STANDARD_VIEWPORT,
  },
  webServer: [
    {
      command: `node ${BROWSER_TEST_SERVER.nodeArguments.join(" ")}`,
      cwd: BROWSER_TEST_SERVER.directory,
      env: { ...BROWSER_TEST_SERVER.environment, DATABASE_URL: requireDatabaseUrl() },
      // Lets the server drop its database.
      gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
      timeout: 120_000,
      url: `${BROWSER_TEST_SERVER.url}/health`,
    },
    {
      command: "npm run export:web && tsx e2e/support/servePreview.ts",
      cwd: path.join(__dirname, "../.."),
      env: PREVIEW_BUILD_ENVIRONMENT,
      timeout: 600_000,
      url: PREVIEW_URL,
    },
  ],
}

/** A project that runs every tour in one language, theme, viewport and text scale. */
export function createTourProject(
  language: "en" | "es",
  colorScheme: "light" | "dark",
  viewport: typeof STANDARD_VIEWPORT,
  textScale = 1,
) {
  const scaleSuffix = textScale === 1 ? "" : `-text${textScale * 100}`
  return {
    name: `${viewport.width}x${viewport.height}-${colorScheme}-${language}${scaleSuffix}`,
    testDir: path.join(__dirname, "../tours"),
    testMatch: "*.tour.ts",
    use: { colorScheme, locale: language === "es" ? "es-MX" : "en-GB", textScale, viewport },
  }
}
