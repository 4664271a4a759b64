import type { FollowUp, SavedFit } from "@loftline/fit-engine"

import { createFitRepository, listFitReferences } from "./fitRepository"
import { createFollowUpRepository, groupFollowUpKeysByFitId } from "./followUpRepository"
import type { KeyValueStorage, UnreadableRecord } from "./keyValueStorage"

const FITS_PER_BATCH = 5
/** Keeps the remaining batches from competing with the first render of Home. */
export const BACKGROUND_READ_DELAY_MS = 500

export interface FitRecords {
  fits: SavedFit[]
  followUps: FollowUp[]
}

export interface FitBatch extends FitRecords {
  unreadableRecords: UnreadableRecord[]
}

export type FitLoader = Awaited<ReturnType<typeof openFitLoader>>

/** Reads only the newest fits at once, so that launch time does not grow with the stored data. */
export async function openFitLoader(storage: KeyValueStorage, keys: readonly string[]) {
  const { readFits } = createFitRepository(storage)
  const { readFollowUps, removeFollowUps } = createFollowUpRepository(storage)
  const references = listFitReferences(keys)
  const fitIds = new Set(references.map(({ id }) => id))
  const followUpKeysByFitId = groupFollowUpKeysByFitId(keys)

  async function readBatch(offset: number): Promise<FitBatch> {
    const batch = references.slice(offset, offset + FITS_PER_BATCH)
    const [fits, followUps] = await Promise.all([
      readFits(batch.map(({ key }) => key)),
      readFollowUps(batch.flatMap(({ id }) => followUpKeysByFitId.get(id) ?? [])),
    ])
    return {
      fits: fits.values,
      followUps: followUps.values,
      unreadableRecords: [...fits.unreadableRecords, ...followUps.unreadableRecords],
    }
  }

  return {
    /** Includes unreadable fits. */
    fitIds,
    firstBatch: await readBatch(0),
    hasMoreBatches: references.length > FITS_PER_BATCH,

    async readRemainingBatches(): Promise<FitBatch[]> {
      const batches = []
      for (let offset = FITS_PER_BATCH; offset < references.length; offset += FITS_PER_BATCH) {
        // A zero delay still yields to rendering and touch events.
        const delayMs = batches.length === 0 ? BACKGROUND_READ_DELAY_MS : 0
        await new Promise((resolve) => setTimeout(resolve, delayMs))
        batches.push(await readBatch(offset))
      }
      return batches
    },

    /** Completes a deletion that was interrupted after the fit's own key was removed. */
    async removeOrphanedFollowUps(): Promise<void> {
      const orphanKeys = [...followUpKeysByFitId].flatMap(([fitId, followUpKeys]) =>
        fitIds.has(fitId) ? [] : followUpKeys,
      )
      await removeFollowUps((await readFollowUps(orphanKeys)).values)
    },
  }
}
