import { createMemoryStorage } from "../support/createMemoryStorage"
import { buildFit, buildFollowUp, encodeEntries } from "../support/recordBuilders"
import { launchStores, waitForStorage } from "../support/storeDriver"

const buildFollowUps = (fit) => [1, 2].map((index) => buildFollowUp(fit, index))
const fits = [buildFit(1), buildFit(2)]
const followUps = fits.flatMap(buildFollowUps)
const updatedAt = "2025-01-01T00:00:00.000Z"
const backup = {
  fits: [{ ...fits[0], name: "Newer", updatedAt }, buildFit(3), buildFit(4)],
  followUps: [{ ...followUps[0], note: "Newer", updatedAt }, ...buildFollowUps(buildFit(4))],
}

const ACTIONS = {
  "saving a fit": (state) => state.saveFit(buildFit(3), "New"),
  "renaming a fit": (state) => state.renameFit(fits[0].id, "Renamed"),
  "deleting a fit": (state) => state.deleteFit(fits[0].id),
  "adding a follow-up": (state) => state.saveFollowUp(fits[0].id, "new", followUps[0]),
  "editing a follow-up": (state) =>
    state.saveFollowUp(fits[0].id, followUps[0].id, { ...followUps[0], note: "Edited" }),
  "deleting a follow-up": (state) => state.deleteFollowUp(followUps[0]),
  "restoring a backup": (state) => state.restoreBackup(backup),
}

const FAULTS = [
  ["rejects", { hookName: "beforeStep", isPersistent: false }],
  ["is applied but rejects", { hookName: "afterStep", isPersistent: false }],
  ["rejects along with all later ones", { hookName: "beforeStep", isPersistent: true }],
]

async function readAfterRestart(storage) {
  const restartedStorage = createMemoryStorage(storage.entries)
  const records = await waitForStorage(await launchStores(restartedStorage))
  // Every key is a readable record: none is corrupt, duplicated or orphaned.
  expect(restartedStorage.entries.size).toBe(records.fits.length + records.followUps.length)
  return Object.fromEntries(
    [...records.fits, ...records.followUps].map((record) => [record.id, record]),
  )
}

async function runWithFault(action, { hookName, isPersistent }, faultIndex) {
  const storage = createMemoryStorage(encodeEntries(fits, followUps))
  const stores = await launchStores(storage)
  const runAction = () => action(stores.savedFits.getState())
  let stepCount = 0
  storage[hookName] = () => {
    const stepIndex = stepCount++
    if (isPersistent ? stepIndex >= faultIndex : stepIndex === faultIndex) {
      throw new Error(`Injected failure at stepIndex=${stepIndex}`)
    }
  }
  const [{ status }] = await Promise.allSettled([runAction()])
  storage[hookName] = () => undefined
  return { storage, stepCount, runAction, isAcknowledged: status === "fulfilled" }
}

beforeAll(() => jest.useFakeTimers({ now: new Date("2027-01-07T12:00:00Z") }))
afterAll(() => jest.useRealTimers())

describe.each(Object.entries(ACTIONS))("%s", (actionName, action) => {
  test.each(FAULTS)("loses nothing when any one storage operation %s", async (_name, fault) => {
    const before = await readAfterRestart(createMemoryStorage(encodeEntries(fits, followUps)))
    const cleanRun = await runWithFault(action, fault, Infinity)
    const after = await readAfterRestart(cleanRun.storage)
    expect(after).not.toEqual(before)

    for (let faultIndex = 0; faultIndex < cleanRun.stepCount; faultIndex++) {
      const { storage, isAcknowledged, runAction } = await runWithFault(action, fault, faultIndex)
      if (!isAcknowledged) {
        const actual = await readAfterRestart(storage)
        // Only a restore may be left partly done.
        if (actionName !== "restoring a backup") expect([before, after]).toContainEqual(actual)
        for (const id of Object.keys({ ...before, ...after })) {
          expect([before[id], after[id]]).toContainEqual(actual[id])
        }
        await runAction()
      }
      expect(await readAfterRestart(storage)).toEqual(after)
    }
  })
})
