import { joinMatches } from "@loftline/fit-engine"

import { expect, test } from "./support/fixtures"
import {
  getVisibleItems,
  launchWithEntries,
  pressDialogButton,
  readEntries,
} from "./support/storedData"
import { buildFit, encodeEntries, PAUSED_ANSWERS } from "../test/support/recordBuilders"

async function openNewFollowUp(app, fit) {
  await launchWithEntries(app, encodeEntries([fit]))
  await getVisibleItems(app, "recent-fit").click()
  await app.pressButton("Add follow-up")
}

async function rateAndSave(app) {
  await app.selectRadio("4, Good")
  await app.selectRadio("0, None")
  await app.pressButton("Save follow-up")
  await app.expectScreen("Saved fit")
}

async function reopenFit(app) {
  await app.page.reload()
  await getVisibleItems(app, "recent-fit").click()
}

test("a follow-up is added from the catalog, edited and deleted", async ({ app }) => {
  const fit = buildFit(1)
  const products = joinMatches(fit.result.matches, fit.products).map(({ product }) => product)
  const note = `Dormí "bien" 😴\n%{date} <i>`
  await openNewFollowUp(app, fit)
  await app.getField("Note").fill(note)
  await app.pressButton("Choose a pillow")
  const options = getVisibleItems(app, "pillow-option")
  for (const [index, { modelName }] of products.entries())
    await expect(options.nth(index)).toContainText(modelName)
  const { brandLabel, modelName } = products[9]
  await app.getField("Search").fill(`${modelName} ${brandLabel}`.toUpperCase().replaceAll("O", "Ó"))
  await options.filter({ hasText: modelName }).first().click()
  await rateAndSave(app)

  await reopenFit(app)
  const cards = getVisibleItems(app, "follow-up-card")
  await expect(cards).toContainText([modelName])
  await cards.click()
  await expect(app.getField("Note")).toHaveValue(note)
  await app.pressButton(modelName)
  await app.getField("Search").fill("Grandma’s cushion")
  await app.pressButton("Use this name")
  await app.selectRadio("2, Poor")
  await app.pressButton("Save follow-up")
  await expect(cards).toHaveText([/Grandma’s cushion.*2 · Poor/])

  await cards.click()
  await app.getField("Note").fill("An edit that the deletion discards")
  await app.pressButton("Delete follow-up")
  await pressDialogButton(app, "Delete")
  await expect(app.getText("No follow-ups yet")).toBeVisible()
  await reopenFit(app)
  await expect(app.getText("No follow-ups yet")).toBeVisible()
})

test("a paused fit is labeled, shows no product and takes free text only", async ({ app }) => {
  await openNewFollowUp(app, buildFit(1, PAUSED_ANSWERS))
  await app.getField("Pillow name").fill("My own")
  await expect(app.getText(/catalog|Choose a pillow/)).toHaveCount(0)
  await rateAndSave(app)
  await expect(app.getText("Matching paused")).toBeVisible()
  await expect(app.getText("Please seek a professional evaluation")).toBeVisible()
  await expect(app.page.getByTestId("match-row")).toHaveCount(0)
})

for (const [timezoneId, utcOffset] of [
  ["America/Mexico_City", "-06:00"],
  ["Europe/Madrid", "+01:00"],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId })

    test("dates round-trip at 00:15 and 23:45", async ({ app, page }) => {
      for (const time of ["00:15", "23:45"]) {
        const now = new Date(`2027-01-07T${time}${utcOffset}`)
        await page.clock.setFixedTime(now)
        await openNewFollowUp(app, { ...buildFit(1, PAUSED_ANSWERS), savedAt: now.toISOString() })
        await app.getField("Pillow name").fill("My own")
        await app.pressButton("Date: Jan 7, 2027")
        await page.getByLabel("Choose a date").fill("2027-01-08")
        await expect(app.getText("Choose today or an earlier date.")).toBeVisible()
        await page.getByLabel("Choose a date").fill("2027-01-07")
        await rateAndSave(app)

        await reopenFit(app)
        await expect(app.getText("Saved Jan 7, 2027")).toBeVisible()
        await expect(getVisibleItems(app, "follow-up-card")).toContainText("Jan 7, 2027")
        expect(Object.values(await readEntries(app)).join()).toContain('"date":"2027-01-07"')
      }
    })
  })
}
