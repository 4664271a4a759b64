import { countRecords } from "@/services/backup/restorePlan"
import { FORMAT_VERSION } from "@/services/storage/recordFormat"
import { eraseEverything } from "@/stores/eraseEverything"

import { createMemoryStorage } from "../support/createMemoryStorage"
import { createTestServices } from "../support/createTestServices"
import { buildFit, buildFollowUp, encodeEntries } from "../support/recordBuilders"
import { launchStores, waitForStorage } from "../support/storeDriver"

const fits = [buildFit(2), buildFit(1)]
const followUps = fits.map((fit) => buildFollowUp(fit, 1))
const [[fitKey, fitJson], ...otherEntries] = encodeEntries(fits, followUps)

describe.each([
  ["truncated JSON", fitJson.slice(0, 200), "corrupt"],
  ["an empty value", "", "corrupt"],
  ["null", "null", "corrupt"],
  ["an invalid field", fitJson.replace('"heightCm":175', '"heightCm":"175"'), "corrupt"],
  ["a newer version", JSON.stringify({ version: FORMAT_VERSION + 1 }), "newerVersion"],
])("a record with %s", (_name, json, cause) => {
  test("is reported, hides no other fit and survives a restore with its follow-ups", async () => {
    const entries = [[fitKey, json], ...otherEntries]
    const storage = createMemoryStorage(entries)
    const state = (await launchStores(storage)).savedFits.getState()
    expect(state.fits).toEqual([fits[1]])
    expect(state.unreadableRecords).toEqual([{ key: fitKey, cause }])

    expect(countRecords(await state.previewRestore({ fits, followUps }), "blocked")).toBe(2)
    await state.restoreBackup({ fits, followUps })
    expect([...storage.entries]).toEqual(entries)
  })

  test("in place of the settings or the draft stays untouched while new ones persist", async () => {
    const keys = ["loftline:settings:0", "loftline:draft:0"]
    const storage = createMemoryStorage(keys.map((key) => [key, json]))
    const stores = await launchStores(storage)
    stores.settings.getState().updateSettings({ language: "es" })
    stores.assessment.getState().updateDraft({ heightCm: 180 })
    await waitForStorage(stores)

    const restarted = await launchStores(storage)
    expect(restarted.settings.getState().language).toBe("es")
    expect(restarted.assessment.getState().draft.heightCm).toBe(180)
    expect(restarted.persistence.getState().unreadableRecords).toEqual(
      keys.map((key) => ({ key, cause })),
    )
    restarted.assessment.getState().startAssessment()
    await waitForStorage(restarted)
    expect(keys.map((key) => storage.entries.get(key))).toEqual([json, json])
  })
})

test("a rejected read hides no other record, and the next launch recovers it", async () => {
  const storage = createMemoryStorage(encodeEntries(fits, followUps))
  storage.beforeStep = (_operation, key) => {
    if (key === fitKey) throw new Error("Row too big to fit into CursorWindow")
  }
  const state = (await launchStores(storage)).savedFits.getState()
  expect(state.fits).toEqual([fits[1]])
  expect(state.unreadableRecords).toEqual([{ key: fitKey, cause: "readFailed" }])

  storage.failOperation()
  expect(await waitForStorage(await launchStores(storage))).toEqual({ fits, followUps })
})

test("erasing removes unreadable records, queued writes and shared files too", async () => {
  const storage = createMemoryStorage([[fitKey, "{"], ...otherEntries])
  const services = createTestServices({ storage })
  const stores = await launchStores(storage)
  stores.assessment.getState().updateDraft({ heightCm: 180 })
  await eraseEverything(stores, services)

  expect(await waitForStorage(stores)).toEqual({ fits: [], followUps: [] })
  expect(storage.entries.size).toBe(0)
  expect(stores.savedFits.getState().unreadableRecords).toEqual([])
  expect(stores.assessment.getState().draft.heightCm).toBeNull()
  expect(services.fileSharing.deleteSharedFiles).toHaveBeenCalled()
})
