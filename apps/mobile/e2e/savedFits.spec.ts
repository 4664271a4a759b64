import { expect, test } from "./support/fixtures"
import {
  getVisibleItems,
  launchWithEntries,
  pressDialogButton,
  readEntries,
} from "./support/storedData"
import { buildFit, buildFollowUp, encodeEntries } from "../test/support/recordBuilders"

/** The spoken text of every range, derived value and ranked pillow on the screen. */
async function readNumbers(app) {
  await expect(app.getMatchRows()).toHaveCount(10)
  return app.page
    .getByRole("group", { name: /^(Side|Back|Shoulder|Head|Overall)/ })
    .or(app.getMatchRows())
    .evaluateAll((elements) => elements.map((element) => element.ariaLabel))
}

async function saveFit(app) {
  await app.pressButton("Save fit")
  await expect(app.getText("Fit saved on this phone")).toBeVisible()
}

async function reopenFirstFit(app) {
  await app.page.reload()
  await app.pressButton("Saved fits")
  await getVisibleItems(app, "fit-card").first().click()
}

test("offline, Saved Fits is empty until Save is pressed", async ({ app, context, page }) => {
  await context.setOffline(true)
  await app.completeAssessment()
  await app.pressButton("Home")
  await expect(app.getText("No saved fits yet")).toBeVisible()

  // The preview loads its bundle over the network, which a phone does not.
  await context.setOffline(false)
  await app.launch()
  await context.setOffline(true)
  await app.pressButton("Saved fits")
  await expect(app.getText("No saved fits yet")).toBeVisible()

  const requestUrls = []
  page.on("request", (request) => requestUrls.push(request.url()))
  await app.goBack()
  await app.pressButton("Resume assessment")
  await app.pressButton("Calculate")
  await saveFit(app)
  await app.pressButton("Home")
  await expect(getVisibleItems(app, "recent-fit")).toContainText("10.5–13.5 cm")
  await expect(app.getText("Resume assessment")).toHaveCount(0)
  await app.pressButton("Saved fits")
  await expect(getVisibleItems(app, "fit-card")).toHaveCount(1)
  expect(requestUrls).toEqual([])
})

test("a saved fit reopens with identical numbers, also after the catalog changes", async ({
  app,
  page,
}) => {
  const answers = { heightCm: 171.3, checkboxes: ["Side", "Back"] }
  await app.completeAssessment(answers)
  const expectedNumbers = await readNumbers(app)
  await saveFit(app)
  await reopenFirstFit(app)
  expect(await readNumbers(app)).toEqual(expectedNumbers)

  // Serves an update of the app in which every catalog pillow is 2.5 cm taller.
  await page.route("**/_expo/static/js/**", async (route) => {
    const bundle = await (await route.fetch()).text()
    const body = bundle.replace(
      /(compressedHeightCm"?:)([\d.]+)/g,
      (_match, key, heightCm) => `${key}${Number(heightCm) + 2.5}`,
    )
    await route.fulfill({ body, contentType: "text/javascript; charset=utf-8" })
  })
  await reopenFirstFit(app)
  expect(await readNumbers(app)).toEqual(expectedNumbers)
  await app.launch()
  await app.completeAssessment(answers)
  expect(await readNumbers(app)).not.toEqual(expectedNumbers)
})

test("a fit saved in English and centimeters reads in Spanish and inches", async ({
  app,
  page,
}) => {
  await app.completeAssessment()
  await saveFit(app)
  await app.pressButton("Home")
  const originalEntries = await readEntries(app)
  await app.pressButton("Settings")
  await app.selectRadio("US")
  await app.selectRadio("Español")
  await page.reload()
  await getVisibleItems(app, "recent-fit").click()

  await expect(page.getByRole("heading", { name: "De lado, colchón medio" })).toBeVisible()
  await expect(page.getByRole("group", { name: "Al dormir de lado" })).toContainText("4–5,25")
  await expect(app.getMatchRows().first()).toContainText(/Por qué: .* tu rango de lado/)
  await expect(app.getMatchRows().first()).toHaveAccessibleName(/pulgadas/)
  expect(await readEntries(app)).toMatchObject(originalEntries)
})

test("a redo keeps the answers, asks about safety again and saves a second fit", async ({
  app,
  page,
}) => {
  await launchWithEntries(app, encodeEntries([buildFit(1, { weightKg: 70 })]))
  await app.openMeasurements()
  await app.launch()
  await getVisibleItems(app, "recent-fit").click()
  await app.pressButton("Redo with changes")
  await pressDialogButton(app, "Discard and start")

  await app.expectScreen("Safety")
  await expect(page.getByRole("radio", { checked: true })).toHaveCount(0)
  await app.answerSafety()
  await app.pressButton("Next")
  await expect(app.getField("Weight")).toHaveValue("70")
  await app.pressButton("Next")
  await app.submitPreferences({ checkboxes: [], radios: ["Firm"] })
  await saveFit(app)
  await app.pressButton("View saved fit")
  await app.expectScreen("Saved fit")
  await app.goBack()
  await app.pressButton("Saved fits")
  await expect(getVisibleItems(app, "fit-card")).toContainText(["11.5–14.5 cm", "10.5–13.5 cm"])
})

test("a fit is renamed as typed, and deleted only after a confirmation", async ({ app }) => {
  const name = `Él 😴 "%{date}" <b>`
  const fit = buildFit(1)
  await launchWithEntries(app, encodeEntries([fit], [buildFollowUp(fit, 1)]))
  await app.pressButton("Saved fits")
  await app.pressButton("Rename")
  await app.getField("Name").fill("  ")
  await pressDialogButton(app, "Save name")
  await expect(app.getText("Enter a name.")).toBeVisible()
  await app.getField("Name").fill(name)
  await pressDialogButton(app, "Save name")
  await app.pressButton("Delete fit")
  await pressDialogButton(app, "Cancel")

  await reopenFirstFit(app)
  await app.pressButton("Delete fit")
  await expect(app.getText(`“${name}” and its follow-up will be deleted`)).toBeVisible()
  await pressDialogButton(app, "Delete")
  await expect(app.getText("No saved fits yet")).toBeVisible()
  expect(JSON.stringify(await readEntries(app))).not.toContain(fit.id)
})

test("long lists render only the rows near the viewport", async ({ app }) => {
  const fits = Array.from({ length: 100 }, (_, index) => buildFit(100 - index))
  const followUps = Array.from({ length: 300 }, (_, index) => buildFollowUp(fits[0], index))
  await launchWithEntries(app, encodeEntries(fits, followUps))

  async function expectVirtualized(testId, laterRowText) {
    const rows = getVisibleItems(app, testId)
    await expect(async () => {
      await rows.last().scrollIntoViewIfNeeded()
      expect(await rows.filter({ hasText: laterRowText }).count()).toBeGreaterThan(0)
    }).toPass({ intervals: [50] })
    expect(await rows.count()).toBeLessThan(60)
  }

  await app.pressButton("Saved fits")
  await expectVirtualized("fit-card", "Saved Jan")
  await app.goBack()
  await getVisibleItems(app, "recent-fit").click()
  await app.pressButton("See all 300 follow-ups")
  await expectVirtualized("follow-up-card", "Jul")
})
