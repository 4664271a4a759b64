import { expect, test } from "../support/tour"

test("About reads offline and is translated, accessible and unclipped", async ({
  app,
  page,
  context,
  auditScreen,
}) => {
  const { t } = app
  await app.pressButton(t("settings.title"))
  // The preview fetches the bundled logo, which a phone reads from the app package.
  const logoPromise = page.waitForEvent("requestfinished")
  await app.pressButton(t("about.subtitle"))
  await logoPromise
  await context.setOffline(true)
  await expect(app.getText(t("about.privacy.photos.body"))).toBeVisible()
  await auditScreen("about")
  await app.pressButton(t("about.licenses.models"))
  await expect(app.getText("Apache License Version 2.0")).toBeVisible()
  await auditScreen("license")
})

test("a screen that throws is replaced by an error screen, and the answers survive", async ({
  app,
  page,
  auditScreen,
}) => {
  const { t } = app
  await app.completeAssessment({ heightCm: 181 })
  // HeightRuler calls Math.ceil while rendering.
  await page.evaluate(() => {
    window.originalCeil = Math.ceil
    document.addEventListener("click", () => (Math.ceil = null), { capture: true, once: true })
  })
  await app.getMatchRows().first().click()
  await expect(app.getText(t("about.crash.title"))).toBeVisible()
  await page.evaluate(() => void (Math.ceil = window.originalCeil))
  await auditScreen("error")

  await app.pressButton(t("about.crash.recover"))
  await app.pressButton(t("assessment.unfinished.resume"))
  await app.submitPreferences({ checkboxes: [] })
  await expect(app.getText("181 cm")).toBeVisible()
})
