import type { AppDriver } from "./AppDriver"

/** Replaces the stored data and restarts the app. AsyncStorage uses localStorage in a browser. */
export async function launchWithEntries(app: AppDriver, entries: (readonly [string, string])[]) {
  await app.page.evaluate((pairs) => {
    localStorage.clear()
    for (const [key, value] of pairs) localStorage.setItem(key, value)
  }, entries)
  await app.launch()
}

export function readEntries(app: AppDriver): Promise<Record<string, string>> {
  return app.page.evaluate(() => ({ ...localStorage }))
}

/** Makes every write throw, as a full disk does, until the next launch. */
export async function failWrites(app: AppDriver) {
  await app.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Injected write failure", "QuotaExceededError")
    }
  })
}

/** Presses the restore row in Settings and picks a file with `contents`. */
export async function pickBackupFile(app: AppDriver, contents: string) {
  const chooserPromise = app.page.waitForEvent("filechooser")
  await app.pressButton(app.t("storage.restore.action"))
  const chooser = await chooserPromise
  await chooser.setFiles({
    name: "backup.json",
    mimeType: "application/json",
    buffer: Buffer.from(contents),
  })
}

export function getVisibleItems(app: AppDriver, testId: string) {
  return app.page.getByTestId(testId).filter({ visible: true })
}

export async function pressDialogButton(app: AppDriver, name: string) {
  await app.page.getByRole("dialog").getByRole("button", { name, exact: true }).click()
}
