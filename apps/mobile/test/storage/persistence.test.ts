import { bundledCatalog, createFitSnapshot, listProducts } from "@loftline/fit-engine"

import { listResumeRoutes } from "@/navigators/resumeRoutes"
import { productSchema } from "@/services/storage/snapshotSchemas"
import { createAppStores } from "@/stores/appStores"

import { createMemoryStorage } from "../support/createMemoryStorage"
import { createTestServices } from "../support/createTestServices"
import { buildFit, encodeEntries, PAUSED_ANSWERS } from "../support/recordBuilders"
import { launchStores, waitForStorage } from "../support/storeDriver"

const { safety, heightCm, positions, primaryPosition } = buildFit(1).assessment
const ANSWERS = { safety, heightCm, positions, primaryPosition }

function saveDraft(stores) {
  const { draft, finishAssessment } = stores.assessment.getState()
  return finishAssessment(() =>
    stores.savedFits.getState().saveFit(createFitSnapshot(draft, bundledCatalog), "Fit"),
  )
}

test("every catalog product can be stored without losing a field", () => {
  const products = listProducts(bundledCatalog)
  expect(productSchema.array().parse(products)).toEqual(products)
})

test("a change before hydration does not overwrite stored data", async () => {
  const storage = createMemoryStorage()
  const stores = await launchStores(storage)
  stores.settings.getState().updateSettings({ language: "es" })
  await waitForStorage(stores)

  const restarted = createAppStores(createTestServices({ storage }))
  const loadPromise = restarted.persistence.getState().loadStoredData()
  restarted.settings.getState().updateSettings({ appearance: "dark" })
  await loadPromise
  await waitForStorage(restarted)
  expect((await launchStores(storage)).settings.getState().language).toBe("es")
})

test("a launch reads the newest fits first, and a backup waits for the rest", async () => {
  const fits = Array.from({ length: 23 }, (_, index) => buildFit(index))
  const stores = createAppStores(
    createTestServices({ storage: createMemoryStorage(encodeEntries(fits)) }),
  )
  await stores.persistence.getState().loadStoredData()
  const state = stores.savedFits.getState()
  expect(state.isLoading).toBe(true)
  expect(state.fits[0]).toEqual(fits[22])
  expect((await state.exportRecords()).fits).toEqual(fits.reverse())
})

test("saving twice gives one fit, and an edit during the save starts another", async () => {
  const storage = createMemoryStorage()
  const stores = await launchStores(storage)
  stores.assessment.getState().updateDraft(ANSWERS)
  const savePromises = [saveDraft(stores), saveDraft(stores)]
  stores.assessment.getState().updateDraft({ heightCm: 190 })
  await Promise.all(savePromises)
  expect((await waitForStorage(stores)).fits).toHaveLength(1)

  const restarted = await launchStores(storage)
  await saveDraft(restarted)
  const { fits } = await waitForStorage(restarted)
  expect(fits.map((fit) => fit.assessment.heightCm).sort()).toEqual([175, 190])
})

test.each([
  ["write", true],
  ["remove", false],
])("after a save whose %s fails, the draft is offered again: %s", async (operation, isOffered) => {
  const storage = createMemoryStorage()
  const stores = await launchStores(storage)
  stores.assessment.getState().updateDraft(ANSWERS)
  await waitForStorage(stores)
  storage.failOperation(operation)
  await Promise.allSettled([saveDraft(stores)])
  await waitForStorage(stores)

  storage.failOperation()
  const restarted = await launchStores(storage)
  expect(restarted.assessment.getState().isUnfinished).toBe(isOffered)
  expect(restarted.savedFits.getState().fits).toHaveLength(isOffered ? 0 : 1)
})

test("an invalid record is rejected before it replaces a valid one", async () => {
  const entries = encodeEntries([buildFit(1)])
  const storage = createMemoryStorage(entries)
  const stores = await launchStores(storage)
  await expect(stores.savedFits.getState().renameFit("fit-1", "x".repeat(41))).rejects.toThrow()
  expect([...storage.entries]).toEqual(entries)
})

test.each([
  ["Safety", { safety: { ...safety, worsening: null } }],
  ["SafetyAdvice", { ...PAUSED_ANSWERS, heightCm: null }],
  ["Measurements", { positions: [] }],
  ["Preferences", {}],
])("an unfinished assessment resumes on %s", (expectedRoute, answers) => {
  expect(listResumeRoutes({ ...buildFit(1).assessment, ...answers }).at(-1)).toBe(expectedRoute)
})
