import { buildFit, encodeBackup, encodeEntries } from "../../test/support/recordBuilders"
import {
  failWrites,
  getVisibleItems,
  launchWithEntries,
  pickBackupFile,
  pressDialogButton,
  readEntries,
} from "../support/storedData"
import { expect, test } from "../support/tour"

test("failed writes and shares are reported, and change no stored data", async ({
  app,
  page,
  auditScreen,
}) => {
  const { t } = app
  async function auditFailure(name, messageKey) {
    await expect(app.getText(t(messageKey))).toBeVisible()
    await auditScreen(`${name}-failed`)
  }
  async function auditDialogFailure(name, confirmKey, messageKey) {
    await pressDialogButton(app, t(confirmKey))
    await auditFailure(name, messageKey)
    await pressDialogButton(app, t("common.cancel"))
  }

  await launchWithEntries(app, encodeEntries([buildFit(1)]))
  const originalEntries = await readEntries(app)
  await failWrites(app)
  await page.evaluate(() => {
    const { setItem: throwError } = Storage.prototype
    Storage.prototype.removeItem = Storage.prototype.clear = URL.createObjectURL = throwError
  })

  await getVisibleItems(app, "recent-fit").click()
  await app.pressButton(t("savedFits.rename.action"))
  await app.getField(t("savedFits.rename.label")).fill("Ana")
  await auditDialogFailure("rename", "savedFits.rename.confirm", "storage.saveFailed")
  await app.pressButton(t("savedFits.delete.action"))
  await auditDialogFailure("delete", "common.delete", "storage.deleteFailed")
  await app.pressButton(t("fitTools.summary.title"))
  await auditFailure("summary", "fitTools.summary.failed")
  await app.goBack()

  await app.pressButton(t("settings.title"))
  await pickBackupFile(app, encodeBackup([buildFit(2)]))
  await auditDialogFailure("restore", "storage.restore.confirm", "storage.restore.interrupted")
  await app.pressButton(t("storage.erase.action"))
  await auditDialogFailure("erase", "storage.erase.confirm", "storage.erase.failed")
  await app.pressButton(t("storage.backup.action"))
  await auditFailure("backup", "storage.backup.failed")
  await app.selectRadio(t("units.system.us"))
  await auditFailure("autosave", "storage.autosaveFailed")
  expect(await readEntries(app)).toEqual(originalEntries)
})

test("a launch that cannot list storage offers Retry and then opens the data", async ({
  app,
  page,
  auditScreen,
}) => {
  await launchWithEntries(app, encodeEntries([buildFit(1)]))
  await page.addInitScript(() => {
    window.originalKeyMethod = Storage.prototype.key
    Storage.prototype.key = null
  })
  await app.launch()
  await expect(app.getText(app.t("storage.startup.failed.title"))).toBeVisible()
  await page.evaluate(() => void (Storage.prototype.key = window.originalKeyMethod))
  await auditScreen("startup-failed")
  await app.pressButton(app.t("common.retry"))
  await expect(getVisibleItems(app, "recent-fit")).toBeVisible()
})
