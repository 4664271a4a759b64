import type { FollowUp, SavedFit } from "@loftline/fit-engine"

import type { FitBatch, FitRecords } from "../storage/fitLoader"
import { getFitKey } from "../storage/fitRepository"
import { getFollowUpKey } from "../storage/followUpRepository"

interface RecordChanges<Value> {
  added: Value[]
  updated: Value[]
  /** The local record is as new or newer. */
  unchanged: Value[]
  /** The local record is unreadable, and so may be newer, or is a different record with that ID. */
  blocked: Value[]
}

export interface RestorePlan {
  fits: RecordChanges<SavedFit>
  followUps: RecordChanges<FollowUp>
}

function planChanges<Value extends { id: string; updatedAt: string }>(
  incomingRecords: Value[],
  localRecords: Value[],
  getKey: (value: Value) => string,
  isBlocked: (value: Value) => boolean,
): RecordChanges<Value> {
  const localRecordsById = new Map(localRecords.map((record) => [record.id, record]))
  const changes: RecordChanges<Value> = { added: [], updated: [], unchanged: [], blocked: [] }
  for (const record of incomingRecords) {
    const local = localRecordsById.get(record.id)
    if (isBlocked(record) || (local && getKey(local) !== getKey(record)))
      changes.blocked.push(record)
    else if (!local) changes.added.push(record)
    else changes[record.updatedAt > local.updatedAt ? "updated" : "unchanged"].push(record)
  }
  return changes
}

/** Merges by ID: the later `updatedAt` wins, and a tie keeps the local record. */
export function planRestore(backup: FitRecords, local: FitBatch): RestorePlan {
  const unreadableKeys = new Set(local.unreadableRecords.map(({ key }) => key))
  const fits = planChanges(backup.fits, local.fits, getFitKey, (fit) =>
    unreadableKeys.has(getFitKey(fit)),
  )
  const blockedFitIds = new Set(fits.blocked.map(({ id }) => id))
  const followUps = planChanges(
    backup.followUps,
    local.followUps,
    getFollowUpKey,
    (followUp) => blockedFitIds.has(followUp.fitId) || unreadableKeys.has(getFollowUpKey(followUp)),
  )
  return { fits, followUps }
}

export function countRecords(plan: RestorePlan, kind: keyof RecordChanges<unknown>): number {
  return plan.fits[kind].length + plan.followUps[kind].length
}
