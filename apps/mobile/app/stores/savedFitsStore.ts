import {
  createSavedFit,
  type FitSnapshot,
  type FollowUp,
  groupBy,
  type FollowUpAnswers,
  getNextUpdatedAt,
  type SavedFit,
  sortFits,
  sortFollowUps,
} from "@loftline/fit-engine"
import { createStore } from "zustand"

import { planRestore, type RestorePlan } from "@/services/backup/restorePlan"
import type { FitBatch, FitLoader, FitRecords } from "@/services/storage/fitLoader"
import { createFitRepository } from "@/services/storage/fitRepository"
import { createFollowUpRepository } from "@/services/storage/followUpRepository"
import type { KeyValueStorage, UnreadableRecord } from "@/services/storage/keyValueStorage"
import type { EnqueueTask } from "@/utils/createTaskQueue"

/** Each action changes the state only after its write has succeeded, and rejects otherwise. */
export interface SavedFitsState {
  /** Most recently saved first. */
  fits: SavedFit[]
  /** Each list has the latest date first. */
  followUpsByFitId: ReadonlyMap<string, FollowUp[]>
  unreadableRecords: UnreadableRecord[]
  /** True while older fits are still being read. Actions wait for them. */
  isLoading: boolean
  loadFits(loader: FitLoader): void
  saveFit(snapshot: FitSnapshot, defaultName: string): Promise<void>
  renameFit(fitId: string, name: string): Promise<void>
  deleteFit(fitId: string): Promise<void>
  /** Adds the follow-up, or replaces the answers of the one with `followUpId`. */
  saveFollowUp(fitId: string, followUpId: string, answers: FollowUpAnswers): Promise<void>
  deleteFollowUp(followUp: FollowUp): Promise<void>
  exportRecords(): Promise<FitRecords>
  previewRestore(backup: FitRecords): Promise<RestorePlan>
  restoreBackup(backup: FitRecords): Promise<void>
}

const NO_FOLLOW_UPS: FollowUp[] = []

export function selectFit(state: SavedFitsState, fitId: string): SavedFit | undefined {
  return state.fits.find((fit) => fit.id === fitId)
}

export function selectFollowUps(state: SavedFitsState, fitId: string): FollowUp[] {
  return state.followUpsByFitId.get(fitId) ?? NO_FOLLOW_UPS
}

function mergeById<Value extends { id: string }>(records: Value[], replacements: Value[]) {
  return new Map([...records, ...replacements].map((record) => [record.id, record])).values()
}

export function createSavedFitsStore(storage: KeyValueStorage, enqueueTask: EnqueueTask) {
  const { writeFits, removeFit } = createFitRepository(storage)
  const { writeFollowUps, removeFollowUps } = createFollowUpRepository(storage)

  return createStore<SavedFitsState>((set, get) => {
    function getFit(fitId: string): SavedFit {
      const fit = selectFit(get(), fitId)
      if (!fit) throw new RangeError(`No saved fit has fitId=${fitId}`)
      return fit
    }

    const mergeFits = (fits: SavedFit[]) => sortFits(mergeById(get().fits, fits))

    function mergeFollowUps(followUps: FollowUp[]) {
      const merged = new Map(get().followUpsByFitId)
      for (const [fitId, group] of groupBy(followUps, (followUp) => followUp.fitId)) {
        merged.set(fitId, sortFollowUps(mergeById(selectFollowUps(get(), fitId), group)))
      }
      return merged
    }

    function addBatches(batches: FitBatch[], isLoading: boolean) {
      set({
        fits: mergeFits(batches.flatMap((batch) => batch.fits)),
        followUpsByFitId: mergeFollowUps(batches.flatMap((batch) => batch.followUps)),
        unreadableRecords: [get(), ...batches].flatMap((source) => source.unreadableRecords),
        isLoading,
      })
    }

    async function commitFits(fits: SavedFit[]) {
      await writeFits(fits)
      set({ fits: mergeFits(fits) })
    }

    async function commitFollowUps(followUps: FollowUp[]) {
      await writeFollowUps(followUps)
      set({ followUpsByFitId: mergeFollowUps(followUps) })
    }

    function createRestorePlan(backup: FitRecords): RestorePlan {
      const { fits, followUpsByFitId, unreadableRecords } = get()
      const followUps = [...followUpsByFitId.values()].flat()
      return planRestore(backup, { fits, followUps, unreadableRecords })
    }

    const emptyState = { fits: [], followUpsByFitId: new Map(), unreadableRecords: [] }

    return {
      ...emptyState,
      isLoading: true,

      loadFits(loader) {
        set(emptyState)
        addBatches([loader.firstBatch], loader.hasMoreBatches)
        void enqueueTask(async () => {
          if (loader.hasMoreBatches) addBatches(await loader.readRemainingBatches(), false)
          // The next launch retries after a failure.
          await loader.removeOrphanedFollowUps().catch(() => undefined)
        })
      },

      saveFit: (snapshot, defaultName) =>
        enqueueTask(async () => {
          const fit = createSavedFit(snapshot, defaultName, new Date().toISOString())
          if (!selectFit(get(), fit.id)) await commitFits([fit])
        }),

      renameFit: (fitId, name) =>
        enqueueTask(async () => {
          const fit = getFit(fitId)
          const updatedAt = getNextUpdatedAt(fit, new Date())
          await commitFits([{ ...fit, name: name.trim(), hasDefaultName: false, updatedAt }])
        }),

      deleteFit: (fitId) =>
        enqueueTask(async () => {
          const followUps = selectFollowUps(get(), fitId)
          // Removing the fit commits the deletion, so a fit never survives without its follow-ups.
          await removeFit(getFit(fitId))
          // After a failure the next launch removes them as orphans.
          await removeFollowUps(followUps).catch(() => undefined)
          const followUpsByFitId = new Map(get().followUpsByFitId)
          followUpsByFitId.delete(fitId)
          set({ fits: get().fits.filter((fit) => fit.id !== fitId), followUpsByFitId })
        }),

      saveFollowUp: (fitId, id, answers) =>
        enqueueTask(async () => {
          const now = new Date()
          const previous = selectFollowUps(get(), fitId).find((followUp) => followUp.id === id)
          const createdAt = previous?.createdAt ?? now.toISOString()
          const updatedAt = previous ? getNextUpdatedAt(previous, now) : createdAt
          await commitFollowUps([{ ...answers, id, fitId: getFit(fitId).id, createdAt, updatedAt }])
        }),

      deleteFollowUp: (followUp) =>
        enqueueTask(async () => {
          const { id, fitId } = followUp
          await removeFollowUps([followUp])
          const remaining = selectFollowUps(get(), fitId).filter((other) => other.id !== id)
          set({ followUpsByFitId: new Map(get().followUpsByFitId).set(fitId, remaining) })
        }),

      exportRecords: () =>
        enqueueTask(async () => {
          const { fits } = get()
          return { fits, followUps: fits.flatMap((fit) => selectFollowUps(get(), fit.id)) }
        }),

      previewRestore: (backup) => enqueueTask(async () => createRestorePlan(backup)),

      restoreBackup: (backup) =>
        enqueueTask(async () => {
          const { fits, followUps } = createRestorePlan(backup)
          // Fits go first, so that an interruption leaves no follow-up without its fit.
          await commitFits([...fits.added, ...fits.updated])
          await commitFollowUps([...followUps.added, ...followUps.updated])
        }),
    }
  })
}
