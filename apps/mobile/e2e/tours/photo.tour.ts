import {
  blockModelRequests,
  createUpload,
  denyCamera,
  expectPhotoStatus,
  openPhotoCheck,
  openPicker,
  submitPassingPair,
  submitPhoto,
} from "../support/photoDriver"
import { expect, test } from "../support/tour"

test("the photo check is translated, accessible and unclipped", async ({
  app,
  page,
  context,
  auditScreen,
}) => {
  const { t } = app
  const releaseModelRequests = await blockModelRequests(page)
  await openPhotoCheck(app)
  await auditScreen("photo-guide")

  await submitPhoto(app, "front", createUpload("corrupt.jpg", Buffer.from("corrupt")))
  await expectPhotoStatus(app, "front", t("photo.error.unreadable"))
  await (await openPicker(app, "side")).element().dispatchEvent("cancel")
  await expectPhotoStatus(app, "side", t("photo.pickerNotice.cancelled"))
  await auditScreen("photo-errors")

  await submitPhoto(app, "front", "two-people")
  await expectPhotoStatus(app, "front", t("photo.progress.loadingModels"))
  await denyCamera(context)
  await app.pressButton(t("photo.take"))
  await expectPhotoStatus(app, "side", t("photo.pickerNotice.cameraDenied"))
  await auditScreen("photo-progress-and-camera-denied")

  releaseModelRequests()
  await submitPhoto(app, "side", "selfie")
  await expectPhotoStatus(app, "front", t("photo.reason.multiplePeople"))
  await expectPhotoStatus(app, "side", t("photo.tip.tooClose"))
  await auditScreen("photo-retake")

  await submitPassingPair(app)
  await auditScreen("photo-estimates")

  await app.pressButton(t("photo.estimates.accept"))
  await app.goBack()
  await auditScreen("measurements-photo-accepted")
  await app.pressButton(t("photo.title"))
  await auditScreen("photo-earlier-estimates")
  await app.goBack()
  await app.getField(t("assessment.measurements.label.heightCm")).fill("180")
  await expect(app.getText(t("photo.entry.invalidated"))).toBeVisible()
  await auditScreen("measurements-photo-invalidated")
})
