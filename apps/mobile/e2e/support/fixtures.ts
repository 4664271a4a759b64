import { test as baseTest, expect } from "@playwright/test"

import { AppDriver } from "./AppDriver"

export { expect }

/** `app` starts on Home, and fails the test on an uncaught exception in the page. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, locale }, provideFixture) => {
    const pageErrors: Error[] = []
    page.on("pageerror", (error) => pageErrors.push(error))
    const app = new AppDriver(page, locale?.startsWith("es") ? "es" : "en")
    await app.launch()
    await provideFixture(app)
    expect(pageErrors).toEqual([])
  },
})
