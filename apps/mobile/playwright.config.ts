import { defineConfig } from "@playwright/test"

import {
  baseConfig,
  createTourProject,
  SMALL_VIEWPORT,
  STANDARD_VIEWPORT,
} from "./e2e/support/baseConfig"

export default defineConfig({
  ...baseConfig,
  projects: [
    { name: "behavior", testDir: "e2e", testMatch: "*.spec.ts" },
    createTourProject("en", "light", STANDARD_VIEWPORT),
    createTourProject("es", "dark", SMALL_VIEWPORT),
  ],
})
