import sharp from "sharp"

import { expect, test } from "./support/fixtures"
import {
  blockModelRequests,
  createUpload,
  denyCamera,
  expectPhotoStatus,
  getFixturePath,
  openPhotoCheck,
  submitPassingPair,
  submitPhoto,
} from "./support/photoDriver"

test("a photo with two people asks for a retake, which can pass", async ({ app }) => {
  await openPhotoCheck(app)
  await submitPhoto(app, "front", "two-people", "photo.take")
  await expectPhotoStatus(app, "front", /more than one person/i)
  await submitPhoto(app, "front", "front", "photo.retake")
  await expectPhotoStatus(app, "front", "Photo passed")
})

test("an accepted pair changes Results, and no image is sent, stored or logged", async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const requests = []
  const logMessages = []
  context.on("request", (request) => requests.push(request))
  page.on("console", (message) => logMessages.push(message.text()))
  await app.launch()
  await app.completeAssessment()
  await expect(page.getByRole("group", { name: "Side sleeping: 10.5 to 13.5" })).toBeVisible()
  await app.pressButton("Edit measurements")
  await app.pressButton("Photo check")
  expect(requests.filter((request) => /tflite|wasm/.test(request.url()))).toEqual([])

  requests.length = 0
  await submitPassingPair(app, "upper-body")
  const previewLabel = await page
    .getByRole("group", { name: "Side sleeping:" })
    .getAttribute("aria-label")
  await app.pressButton("Accept estimates")
  await app.expectScreen("Results")
  await expect(app.getText("Estimated from your photos")).toHaveCount(2)
  await expect(page.getByRole("group", { name: previewLabel })).toBeVisible()
  expect(previewLabel).not.toContain("10.5 to 13.5")

  const networkRequests = requests.filter((request) => request.url().startsWith("http"))
  expect(networkRequests).not.toEqual([])
  for (const request of networkRequests) {
    expect(`${request.method()} ${request.url().replace(baseURL, "")}`).toMatch(
      /^GET [\w/.]{1,120}\.(tflite|wasm|js)$/,
    )
  }
  const storedData = await context.storageState({ indexedDB: true })
  expect(JSON.stringify([storedData, logMessages])).not.toMatch(/data:image|blob:|leftShoulder/)
})

test("a denied camera leaves the gallery and skipping", async ({ app, page, context }) => {
  await denyCamera(context)
  await openPhotoCheck(app)
  await expectPhotoStatus(app, "front", "Camera access is off")
  await expect(page.getByRole("button", { name: "Choose from gallery" })).toHaveCount(2)
  await app.pressButton("Continue without photos")
  await app.submitPreferences()
  await app.expectScreen("Results")
})

test("unusable files are explained, and unusual image formats pass", async ({ app }) => {
  const openFront = () => sharp(getFixturePath("front"))
  const transparent = { r: 0, g: 0, b: 0, alpha: 0 }
  const unreadable = "can’t be opened as a photo"
  const corrupt = [
    createUpload("corrupt.jpg", (await openFront().toBuffer()).subarray(0, 100)),
    unreadable,
  ]
  const text = [createUpload("notes.txt", Buffer.from("text"), "text/plain"), unreadable]
  const tiny = [createUpload("tiny.jpg", await openFront().resize(24).toBuffer()), "too small"]
  const createPassingCase = async (name, image) => [
    createUpload(name, await image.toBuffer(), name.endsWith("png") ? "image/png" : undefined),
    "Photo passed",
  ]
  const createRotatedCase = (orientation, degrees) =>
    createPassingCase("rotated.jpg", openFront().rotate(degrees).withMetadata({ orientation }))
  // Failures and passes alternate, so that no assertion can match the previous file's status.
  const cases = await Promise.all([
    corrupt,
    createPassingCase("48mp.jpg", openFront().resize(6000, 8000)),
    tiny,
    createPassingCase("grayscale.png", openFront().toColorspace("b-w").png()),
    text,
    createPassingCase(
      "transparent.png",
      openFront()
        .extract({ left: 340, top: 0, width: 280, height: 1280 })
        .extend({ left: 340, right: 340, background: transparent })
        .png(),
    ),
    tiny,
    createRotatedCase(3, 180),
    tiny,
    createRotatedCase(6, 270),
    tiny,
    createRotatedCase(8, 90),
  ])
  await openPhotoCheck(app)
  for (const [upload, expectedStatus] of cases) {
    await submitPhoto(app, "front", upload)
    await expectPhotoStatus(app, "front", expectedStatus)
  }
})

test("a model that fails to load is reported, and loads on the next attempt", async ({
  app,
  page,
}) => {
  await page.route("**/*.tflite", (route) => route.abort(), { times: 1 })
  await openPhotoCheck(app)
  await submitPhoto(app, "front", "front")
  await expectPhotoStatus(app, "front", "The photo check couldn’t run")
  await submitPhoto(app, "front", "front")
  await expectPhotoStatus(app, "front", "Photo passed")
})

test("the assessment can finish while an analysis is pending", async ({ app, page }) => {
  const releaseModelRequests = await blockModelRequests(page)
  await openPhotoCheck(app)
  await submitPhoto(app, "front", "front")
  await expect(page.getByRole("progressbar", { name: "Getting ready" })).toBeVisible()
  await app.pressButton("Continue without photos")
  releaseModelRequests()
  await app.submitPreferences()
  await expect(app.getText("24.5% of your height")).toBeVisible()
})
