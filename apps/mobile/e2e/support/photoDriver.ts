import path from "node:path"

import { expect } from "@playwright/test"

/** Loading the models takes seconds on a busy machine. */
const ANALYSIS_TIMEOUT_MS = 60_000

export const getFixturePath = (name) =>
  path.join(__dirname, "../../../photo-engine/test/fixtures", `${name}.jpg`)

export const createUpload = (name, buffer, mimeType = "image/jpeg") => ({ name, buffer, mimeType })

export async function openPhotoCheck(app) {
  await app.openMeasurements()
  await app.getField(app.t("assessment.measurements.label.heightCm")).fill("175")
  await app.pressButton(app.t("photo.title"))
  await app.expectScreen(app.t("photo.title"))
}

export async function openPicker({ page, t }, view, labelKey = "photo.pick") {
  const fileChooser = page.waitForEvent("filechooser")
  await page
    .getByTestId(`photo-${view}`)
    .getByRole("button", { name: t(labelKey) })
    .click()
  return fileChooser
}

/** `file` is a fixture name or an upload. */
export async function submitPhoto(app, view, file, labelKey?) {
  const picker = await openPicker(app, view, labelKey)
  await picker.setFiles(typeof file === "string" ? getFixturePath(file) : file)
}

export async function expectPhotoStatus({ page }, view, text) {
  await expect(page.getByTestId(`photo-${view}`)).toContainText(text, {
    timeout: ANALYSIS_TIMEOUT_MS,
  })
}

export async function submitPassingPair(app, frontFixture = "front") {
  await submitPhoto(app, "front", frontFixture)
  await submitPhoto(app, "side", "side")
  for (const view of ["front", "side"]) await expectPhotoStatus(app, view, app.t("photo.passed"))
}

/** Chromium denies every permission that is left out of a grant. */
export const denyCamera = (context) => context.grantPermissions([])

/** Delays model requests until the returned function is called. */
export async function blockModelRequests(page) {
  let releaseRequests
  const released = new Promise((resolve) => (releaseRequests = resolve))
  await page.route("**/*.tflite", (route) => released.then(() => route.continue()))
  return releaseRequests
}
