import { createCatalogPillow } from "@loftline/fit-engine"

import { BACKGROUND_READ_DELAY_MS } from "@/services/storage/fitLoader"

import {
  buildFit,
  buildFollowUp,
  encodeBackup,
  encodeEntries,
  PAUSED_ANSWERS,
} from "../../test/support/recordBuilders"
import {
  failWrites,
  getVisibleItems,
  launchWithEntries,
  pickBackupFile,
  pressDialogButton,
} from "../support/storedData"
import { expect, test } from "../support/tour"

const recentFit = buildFit(3, { positions: ["side", "back"] })
const fits = [
  recentFit,
  { ...buildFit(2, { positions: ["back"] }), name: "W".repeat(40), hasDefaultName: false },
  buildFit(1, { ...PAUSED_ANSWERS, positions: ["stomach"] }),
]
const followUps = [1, 2, 3, 4].map((index) =>
  buildFollowUp(recentFit, 5 * index, {
    ...(index > 2 && createCatalogPillow(recentFit.products[0])),
    comfort: index + 1,
    stiffness: 4 - index,
    note: index === 4 ? "Quité un poco de relleno y dormí toda la noche." : "",
  }),
)

test("the saved fit screens are translated, accessible and unclipped", async ({
  app,
  auditScreen,
}) => {
  const { t } = app
  await app.pressButton(t("savedFits.title"))
  await auditScreen("saved-fits-empty")

  await launchWithEntries(app, encodeEntries(fits, followUps))
  await app.completeAssessment()
  await app.pressButton(t("common.goHome"))
  await auditScreen("home-recent-fit")
  await app.pressButton(t("home.newAssessment"))
  await auditScreen("home-replace-unfinished")
  await pressDialogButton(app, t("assessment.unfinished.replace"))
  await app.answerSafety()
  await app.pressButton(t("common.next"))
  await auditScreen("measurements-last-offer")
  await app.submitMeasurements()
  await app.submitPreferences()
  await app.pressButton(t("savedFits.save"))
  await expect(app.getText(t("savedFits.view"))).toBeVisible()
  await auditScreen("results-saved")

  await launchWithEntries(app, encodeEntries(fits, followUps))
  await app.pressButton(t("savedFits.title"))
  await auditScreen("saved-fits")
  await app.pressButton(`${t("savedFits.rename.action")}: W`)
  await app.getField(t("savedFits.rename.label")).fill("W".repeat(41))
  await auditScreen("saved-fits-rename")
  await pressDialogButton(app, t("common.cancel"))
  await app.pressButton(`${t("savedFits.delete.action")}: ${t("savedFits.sleeper.side")}`)
  await auditScreen("saved-fits-delete")
  await pressDialogButton(app, t("common.cancel"))
  await getVisibleItems(app, "fit-card").last().click()
  await auditScreen("saved-fit-paused")

  // Dropping the timer of the background read holds the list in its loading state.
  await app.page.addInitScript((droppedDelayMs) => {
    const { setTimeout: startTimer } = window
    window.setTimeout = (callback, delayMs) =>
      delayMs === droppedDelayMs ? 0 : startTimer(callback, delayMs)
  }, BACKGROUND_READ_DELAY_MS)
  await launchWithEntries(
    app,
    encodeEntries(Array.from({ length: 6 }, (_, index) => buildFit(index))),
  )
  await app.pressButton(t("savedFits.title"))
  await expect(app.page.getByLabel(t("savedFits.loading"))).toBeVisible()
  await auditScreen("saved-fits-loading")
})

test("the follow-up screens are translated, accessible and unclipped", async ({
  app,
  auditScreen,
}) => {
  const { t } = app
  await launchWithEntries(app, encodeEntries(fits, followUps))
  await getVisibleItems(app, "recent-fit").click()
  await expect(app.getText(t("common.disclaimer.title"))).toBeVisible()
  await auditScreen("saved-fit")
  await app.pressButton(t("followUps.showAll", { count: followUps.length }))
  await auditScreen("follow-ups")

  await app.pressButton(t("followUps.add"))
  await app.pressButton(recentFit.products[0].modelName)
  await auditScreen("pillow-picker")
  await app.getField(t("followUps.pillow.search")).fill("zzzz")
  await auditScreen("pillow-picker-empty")
  await app.pressButton(t("followUps.pillow.useQuery"))
  await app.getField(t("followUps.pillow.name")).clear()
  await app.pressButton(`${t("followUps.date.label")}:`)
  await app.pressButton(t("followUps.save"))
  await auditScreen("follow-up-errors")
  await app.goBack()
  await auditScreen("follow-up-discard")
  await pressDialogButton(app, t("followUps.discard.confirm"))

  await getVisibleItems(app, "follow-up-card").first().click()
  await failWrites(app)
  await app.pressButton(t("followUps.save"))
  await expect(app.getText(t("storage.saveFailed"))).toBeVisible()
  await auditScreen("follow-up-save-failed")
  await app.pressButton(t("followUps.delete.action"))
  await auditScreen("follow-up-delete")
  await pressDialogButton(app, t("common.delete"))
  for (let deletedCount = 1; deletedCount < followUps.length; deletedCount++) {
    await getVisibleItems(app, "follow-up-card").first().click()
    await app.pressButton(t("followUps.delete.action"))
    await pressDialogButton(app, t("common.delete"))
  }
  await app.expectScreen(t("followUps.title"))
  await auditScreen("follow-ups-empty")
})

test("the storage dialogs and errors are translated, accessible and unclipped", async ({
  app,
  page,
  auditScreen,
}) => {
  const { t } = app
  const entries = encodeEntries(fits)
  await launchWithEntries(app, [
    entries[2],
    [entries[1][0], '{"version":999}'],
    ["loftline:profile:0", "{"],
  ])
  await auditScreen("home-unreadable")
  await app.pressButton(t("settings.title"))
  await auditScreen("settings-unreadable")

  for (const [name, contents, dismissLabel] of [
    ["restore-preview", encodeBackup(fits, followUps), t("common.cancel")],
    ["restore-no-changes", encodeBackup([fits[2]]), t("common.close")],
    ["restore-rejected", '{"cloudResults":[]}', t("common.close")],
  ]) {
    await pickBackupFile(app, contents)
    await expect(page.getByRole("dialog")).toBeVisible()
    await auditScreen(name)
    await pressDialogButton(app, dismissLabel)
  }
  await app.pressButton(t("storage.erase.action"))
  await auditScreen("erase")

  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error("Injected list failure")
    }
  })
  await app.launch()
  await expect(app.getText(t("storage.startup.failed.title"))).toBeVisible()
  await auditScreen("startup-failed")
})
