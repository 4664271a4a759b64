import { DONATION_URL } from "./support/environment"
import { expect, test } from "./support/fixtures"
import { listOpenedUrls, recordOpenedUrls } from "./support/openedUrls"

test.beforeEach(({ app }) => recordOpenedUrls(app.page))

test("a manufacturer page opens only when online", async ({ app, page, context }) => {
  await app.completeAssessment()
  await app.getMatchRows().first().click()
  await context.setOffline(true)
  await app.pressButton("Open manufacturer page")
  await expect(page.getByRole("alert")).toHaveText("Connect to open this link")
  expect(await listOpenedUrls(page)).toEqual([])

  await context.setOffline(false)
  await app.pressButton("Open manufacturer page")
  await expect.poll(() => listOpenedUrls(page)).toEqual([expect.stringMatching(/^https:/)])
  await expect(page.getByRole("alert")).toHaveCount(0)
})

test("the donation row opens the configured address", async ({ app, page }) => {
  await app.pressButton("Settings")
  await app.pressButton("Donate")
  await expect.poll(() => listOpenedUrls(page)).toEqual([DONATION_URL])
})
