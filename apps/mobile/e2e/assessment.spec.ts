import { expect, test } from "./support/fixtures"

test("an offline guest reaches ranked pillows without any request", async ({ app, context }) => {
  const requestUrls = []
  context.on("request", (request) => requestUrls.push(request.url()))
  await context.setOffline(true)
  await app.completeAssessment()
  await expect(app.getMatchRows()).toHaveCount(10)
  expect(requestUrls).toEqual([])
})

test("a yes to numbness pauses matching until it is changed to no", async ({ app }) => {
  await app.completeAssessment({ hasNumbness: true })
  await expect(app.getText("Please seek a professional evaluation")).toBeVisible()
  await expect(app.getText("For education only")).toBeVisible()
  await expect(app.getMatchRows()).toHaveCount(0)

  await app.pressButton("Edit safety answers")
  await app.answerSafety()
  await app.pressButton("Update results")
  await expect(app.getMatchRows()).toHaveCount(10)
  await expect(app.getText("For education only")).toHaveCount(0)
})

test("a 175 cm side sleeper on a medium mattress gets 10.4-13.4 cm", async ({ app, page }) => {
  await app.completeAssessment()
  const expectedValues = {
    "Side sleeping": "10.5–13.5 cm",
    "Shoulder breadth": "42.9 cm",
    "Head width": "15 cm",
    "Side midpoint": "11.9 cm",
    "Side range": "10.4–13.4 cm",
  }
  for (const [name, value] of Object.entries(expectedValues)) {
    await expect(page.getByRole("group", { name })).toContainText(value)
  }
})

test("no ranked pillow lists latex when latex is avoided", async ({ app, page }) => {
  await app.completeAssessment({ checkboxes: ["Side", "Latex"] })
  await expect(app.getText(/Your filters removed \d+ pillows/)).toBeVisible()
  for (let index = 0; index < 10; index++) {
    await app.getMatchRows().nth(index).click()
    await expect(page.getByRole("group", { name: /^Materials/ })).not.toContainText(/latex/i)
    await app.goBack()
  }
})

test("US units show every height in inches and change no value", async ({ app, page }) => {
  await app.completeAssessment({ checkboxes: ["Side", "Back"] })
  const metricText = await page.getByRole("main").innerText()
  await app.selectRadio("US")
  await expect(page.getByRole("group", { name: "Side sleeping" })).toContainText("4–5.25 in")
  // A manufacturer's size, such as "41x71 cm" or "13/10 cm", is the variant's name.
  expect(await page.getByRole("main").innerText()).not.toMatch(/(?<![x/\d.])[\d.]+ cm/)
  await app.selectRadio("Metric")
  expect(await page.getByRole("main").innerText()).toBe(metricText)
})

test("one answer is edited from Results and the others are kept", async ({ app, page }) => {
  await app.completeAssessment({ checkboxes: ["Back"], radios: ["Firm"] })
  await app.pressButton("Edit measurements")
  await expect(app.getField("Height")).toHaveValue("175")
  await app.getField("Height").fill("200")
  await app.pressButton("Update results")
  const hero = page.getByRole("group", { name: "Back sleeping" })
  await expect(hero).toContainText("7–10 cm")
  await expect(hero).toBeInViewport()
})

test("toggling units never rewrites a measurement", async ({ app, page }) => {
  await app.completeAssessment({ heightCm: 175.7 })
  await app.pressButton("Edit measurements")
  for (const unitSystem of ["US", "Metric", "US", "Metric", "US"]) await app.selectRadio(unitSystem)
  await expect(app.getField("Height, inches")).toHaveValue("9.25")
  await app.pressButton("Update results")
  await app.selectRadio("Metric")
  // 5 ft 9.25 in would give 43.1 cm.
  await expect(page.getByRole("group", { name: "Shoulder breadth" })).toContainText("43 cm")
})

test("an invalid number keeps its text and names the range in the current units", async ({
  app,
}) => {
  await app.openMeasurements()
  await app.getField("Height").fill("1,75")
  await app.getField("Weight").pressSequentially("700")
  await app.pressButton("Next")
  await expect(app.getText("Did you mean 175 cm?")).toBeVisible()
  await expect(app.getText("Enter a number from 30 kg to 250 kg.")).toBeVisible()
  await expect(app.getField("Height")).toBeFocused()

  await app.selectRadio("US")
  await expect(app.getText("Enter a number from 66 lb to 551 lb.")).toBeVisible()
  await app.selectRadio("Metric")
  await expect(app.getField("Height")).toHaveValue("1,75")
  await expect(app.getField("Weight")).toHaveValue("700")
})

test("the whole assessment works by keyboard", async ({ app, page }) => {
  async function focusControl(role, name, index = 0) {
    const control = page.getByRole(role, { name }).nth(index)
    for (let tabCount = 0; tabCount < 40; tabCount++) {
      await page.keyboard.press("Tab")
      if (await control.evaluate((element) => element === document.activeElement)) return
    }
    throw new Error(`Tab does not reach role=${role}, name=${name}`)
  }
  async function activateControl(role, name, index) {
    await focusControl(role, name, index)
    await page.keyboard.press(role === "button" ? "Enter" : "Space")
  }

  await activateControl("button", "New assessment")
  for (let index = 0; index < 4; index++) await activateControl("radio", "No", index)
  await activateControl("button", "Next")
  await focusControl("textbox", "Height")
  await page.keyboard.type("175")
  await activateControl("button", "Next")
  await activateControl("checkbox", "Side")
  await activateControl("button", "Calculate")
  await expect(app.getMatchRows()).toHaveCount(10)
})

test.describe("on a US phone", () => {
  test.use({ locale: "en-US" })

  test("Results is at most 11 taps from Home", async ({ app, page }) => {
    await page.evaluate(() => {
      window.tapCount = 0
      document.addEventListener("pointerdown", () => window.tapCount++, true)
    })
    await app.openMeasurements()
    for (const [unit, text] of [
      ["feet", "5"],
      ["inches", "9"],
    ]) {
      await app.getField(`Height, ${unit}`).click()
      await page.keyboard.type(text)
    }
    await app.pressButton("Next")
    await app.submitPreferences()
    expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(11)
  })
})
