import { defineConfig } from "@playwright/test"

import {
  baseConfig,
  createTourProject,
  SMALL_VIEWPORT,
  STANDARD_VIEWPORT,
} from "./support/baseConfig"

const projects = [SMALL_VIEWPORT, STANDARD_VIEWPORT].flatMap((viewport) =>
  (["light", "dark"] as const).flatMap((colorScheme) =>
    (["en", "es"] as const).map((language) => createTourProject(language, colorScheme, viewport)),
  ),
)

export default defineConfig({
  ...baseConfig,
  projects: [...projects, createTourProject("es", "light", STANDARD_VIEWPORT, 2)],
})
