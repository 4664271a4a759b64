import { readFile } from "node:fs/promises"

import { expect, test } from "./support/fixtures"
import { listOpenedUrls, recordOpenedUrls } from "./support/openedUrls"
import {
  getVisibleItems,
  launchWithEntries,
  pickBackupFile,
  pressDialogButton,
  readEntries,
} from "./support/storedData"
import {
  buildFit,
  buildFollowUp,
  encodeBackup,
  encodeEntries,
} from "../test/support/recordBuilders"

test("a backup file restores everything after an erase, and only once", async ({ app, page }) => {
  const fits = Array.from({ length: 7 }, (_, index) => buildFit(index))
  const entries = encodeEntries(fits, [buildFollowUp(fits[0], 1, { note: '¡Qué "bien"! 😴' })])
  await launchWithEntries(app, entries)
  await app.pressButton("Settings")
  const downloadPromise = page.waitForEvent("download")
  await app.pressButton("Create backup file")
  const download = await downloadPromise
  expect(download.suggestedFilename()).toMatch(/^loftline-backup-[\d-]{10}\.json$/)
  const contents = await readFile(await download.path(), "utf8")

  await app.selectRadio("Español")
  await app.pressButton("Borrar todo en este teléfono")
  await pressDialogButton(app, "Borrar")
  await expect(app.getText("Everything was erased")).toBeVisible()
  await expect(app.getText("No saved fits yet")).toBeVisible()
  expect(await readEntries(app)).toEqual({})

  await app.pressButton("Settings")
  await pickBackupFile(app, contents)
  await expect(page.getByRole("dialog")).toContainText(/Fits to add7Follow-ups to add1/)
  expect(await readEntries(app)).toEqual({})
  await pressDialogButton(app, "Restore")
  await expect(app.getText("Backup restored")).toBeVisible()
  await pickBackupFile(app, contents)
  await expect(app.getText("Nothing to restore")).toBeVisible()
  expect(await readEntries(app)).toEqual(Object.fromEntries(entries))
})

test("a rejected file names its cause and changes nothing", async ({ app, page }) => {
  await launchWithEntries(app, encodeEntries([buildFit(1)]))
  await app.pressButton("Settings")
  const originalEntries = await readEntries(app)
  const backup = encodeBackup([buildFit(2)])
  for (const [contents, expectedCause] of [
    [backup.slice(0, -50), "incomplete"],
    ['{"user":{},"cloudResults":[]}', "account export"],
    [backup.replace(/"version":\d+/, '"version":999'), "newer version"],
    [backup.padEnd(20_000_001), "larger than 20 MB"],
  ]) {
    await pickBackupFile(app, contents)
    await expect(page.getByRole("dialog")).toContainText(expectedCause)
    await pressDialogButton(app, "Close")
  }
  expect(await readEntries(app)).toEqual(originalEntries)
})

test("a restored link that is not https does not open", async ({ app, page }) => {
  await recordOpenedUrls(page)
  const fit = buildFit(1)
  const products = fit.products.map((product) => ({
    ...product,
    manufacturerUrl: "http://pillows.example/",
  }))
  await app.pressButton("Settings")
  await pickBackupFile(app, encodeBackup([{ ...fit, products }]))
  await pressDialogButton(app, "Restore")
  await app.goBack()
  await getVisibleItems(app, "recent-fit").click()
  await app.getMatchRows().first().click()
  await app.pressButton("Open manufacturer page")
  await expect(app.getText("This link can’t be opened.")).toBeVisible()
  expect(await listOpenedUrls(page)).toEqual([])
})
