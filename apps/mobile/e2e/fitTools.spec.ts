import { readFile } from "node:fs/promises"

import { bundledCatalog, joinMatches, rankCatalog } from "@loftline/fit-engine"

import { expect, test } from "./support/fixtures"
import { getVisibleItems, launchWithEntries } from "./support/storedData"
import {
  buildFit,
  buildFollowUp,
  encodeEntries,
  PAUSED_ANSWERS,
} from "../test/support/recordBuilders"

async function openFitOffline(app, fit, followUps = []) {
  await launchWithEntries(app, encodeEntries([fit], followUps))
  await app.page.context().setOffline(true)
  await getVisibleItems(app, "recent-fit").click()
}

async function checkPillowHeight(app, text) {
  await app.getField("Measured height").fill(text)
  await app.pressButton("Check height")
}

async function submitFollowUp(app, radioLabels) {
  for (const label of radioLabels) await app.selectRadio(label)
  await app.pressButton("Save follow-up")
}

test("offline, a measured pillow gets a verdict and is kept as a follow-up", async ({
  app,
  page,
  context,
}) => {
  await context.setOffline(true)
  await app.completeAssessment()
  await app.pressButton("Check my pillow")
  await checkPillowHeight(app, "26")
  await expect(app.getText("Enter a number from 1 cm to 25 cm.")).toBeVisible()
  await expect(app.getField("Measured height")).toHaveValue("26")
  await checkPillowHeight(app, "12")
  await expect(app.getText("Your pillow fits")).toBeVisible()
  await app.pressButton("Measure again")
  await checkPillowHeight(app, " 8,5 ")
  await expect(page.getByRole("group", { name: "Too low: add about" })).toContainText("3.5 cm")
  await expect(app.getText("Use a folded towel")).toBeVisible()

  await app.pressButton("keep as a follow-up")
  await submitFollowUp(app, ["2, Poor", "1, Mild", "Too low"])
  await app.pressButton("View saved fit")
  await expect(getVisibleItems(app, "follow-up-card")).toContainText("Too low · Measured 8.5 cm")
  await expect(app.getText("That makes it about 9.5 cm")).toBeVisible()
})

test("offline, a reversal halves the step and severe stiffness replaces it", async ({
  app,
  page,
}) => {
  const fit = buildFit(1)
  await openFitOffline(app, fit, [buildFollowUp(fit, 2, { comfort: 2, heightFeedback: "tooLow" })])
  await expect(page.getByRole("group", { name: "Try raising it by" })).toContainText("1 cm")
  await app.pressButton("Add follow-up")
  await app.getField("Measured height").fill("0.5")
  await submitFollowUp(app, ["5, Great", "0, None", "Too high"])
  await expect(app.getText("Enter a number from 1 cm to 25 cm.")).toBeVisible()
  await app.getField("Measured height").clear()
  await app.pressButton("Save follow-up")
  await expect(page.getByRole("group", { name: "Try lowering it by" })).toContainText("0.5 cm")
  await expect(app.getText("3.5 out of 5 on average, from 2 entries")).toBeVisible()
  await expect(page.getByRole("img", { name: /^Comfort.*2 on Jan 3, 2024, 5 on/ })).toBeVisible()

  await app.pressButton("Add follow-up")
  await submitFollowUp(app, ["2, Poor", "3, Severe", "Too high"])
  await expect(app.getText("Do you have numbness or tingling")).toBeVisible()
  await expect(app.getText("Try lowering")).toHaveCount(0)
  await app.pressButton("Answer the safety questions")
  await app.expectScreen("Safety")
})

test("Home invites a follow-up after 14 days, and a dismissal survives a restart", async ({
  app,
  page,
}) => {
  const invitation = app.getText("How is your pillow feeling?")
  await page.clock.setFixedTime("2024-01-14T12:00:00Z")
  await launchWithEntries(app, encodeEntries([buildFit(0)]))
  await expect(invitation).toHaveCount(0)
  await page.clock.setFixedTime("2024-01-15T12:00:00Z")
  await app.launch()
  await expect(invitation).toBeVisible()
  await app.pressButton("Not now")
  await app.launch()
  await expect(invitation).toHaveCount(0)
})

test("offline, Results counts the hidden ties and the full list sorts and filters", async ({
  app,
  context,
}) => {
  const ranking = rankCatalog(buildFit(1, { positions: ["back"] }).assessment, bundledCatalog)
  const tieCount = ranking.filter(({ score }) => score === 100).length - 10
  await context.setOffline(true)
  await app.completeAssessment({ checkboxes: ["Back"] })
  await app.pressButton(`${tieCount} more pillows tie`)
  await expect(app.getText(`${ranking.length} pillows`)).toBeVisible()
  await expect(app.getMatchRows().first()).not.toContainText("7 cm est.")
  await app.selectRadio("Closest to 7 cm")
  await expect(app.getMatchRows().first()).toContainText("7 cm est.")
  await app.pressButton("Filter by fill")
  await app.toggleCheckbox("Buckwheat")
  await app.pressButton("Done")
  await expect(app.getMatchRows().first()).toContainText("· Buckwheat")
  await expect(app.getMatchRows().filter({ hasNotText: "· Buckwheat" })).toHaveCount(0)
})

test("offline, two or three pillows are compared for each position", async ({ app, page }) => {
  const fit = buildFit(1, { positions: ["side", "back"] })
  const checkboxes = page.getByRole("checkbox")
  await openFitOffline(app, fit)
  await app.pressButton("Compare pillows")
  await checkboxes.first().click()
  await app.pressButton("Compare (1 of 3)")
  await expect(page.getByRole("alert")).toHaveText("Choose two or three pillows.")
  for (const index of [1, 2, 3]) await checkboxes.nth(index).click()
  await expect(page.getByRole("alert")).toContainText("up to three")
  await app.pressButton("Compare (3 of 3)")

  for (const { product } of joinMatches(fit.result.matches.slice(0, 3), fit.products)) {
    const cells = page.getByRole("group", {
      name: `${product.modelName}, ${product.variantLabel.en}:`,
    })
    await expect(cells).toHaveText([
      / cm$/,
      / cm$/,
      /side range$/,
      /back range$/,
      / cm/,
      /\w/,
      /\w/,
      product.adjustable ? "Yes" : "No",
    ])
  }
})

test("offline, the summary has the ranges, label lofts, top three and disclaimer", async ({
  app,
  page,
}) => {
  const fit = buildFit(1, { positions: ["side", "back"], avoidMaterials: ["latex", "feather"] })
  await openFitOffline(app, fit)
  const downloadPromise = page.waitForEvent("download")
  await app.pressButton("Share a summary")
  const summary = await readFile(await (await downloadPromise).path(), "utf8")
  for (const expectedText of [
    "• Side (primary): 10.5–13.5 cm\n• Back: 5.5–8.5 cm",
    "• Memory foam: 14–18 cm if medium, 12–15.5 cm if firm",
    "• Polyester: ",
    "• Buckwheat: 11–14 cm\n",
    "Materials to avoid: Latex, feather",
    "does not diagnose",
  ]) {
    expect(summary).toContain(expectedText)
  }
  const topUrls = joinMatches(fit.result.matches.slice(0, 3), fit.products).map(
    ({ product }) => product.manufacturerUrl,
  )
  expect(summary.match(/https:\S+/g)).toEqual(topUrls)
})

test("a paused fit gets a chart but no tools, pillow or advice", async ({ app, page }) => {
  const fit = buildFit(1, PAUSED_ANSWERS)
  await openFitOffline(app, fit, [buildFollowUp(fit, 2, { heightFeedback: "tooLow" })])
  await expect(app.getText("A starting point, not medical advice")).toBeVisible()
  await expect(page.getByRole("img", { name: "Comfort" })).toBeVisible()
  await expect(app.getText(/Next steps|Try raising|Best comfort/)).toHaveCount(0)
})
