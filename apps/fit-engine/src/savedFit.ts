import type { FitSnapshot } from "./fitResult"
import { type TextError, validateRequiredText } from "./text"

export const MAX_FIT_NAME_LENGTH = 40

export interface SavedFit extends FitSnapshot {
  /** Equals `assessment.id`, so that saving twice gives one fit. */
  id: string
  name: string
  /** True until the fit is renamed. A default name is displayed in the current language. */
  hasDefaultName: boolean
  savedAt: string
  updatedAt: string
  syncState: "localOnly"
}

export function createSavedFit(
  snapshot: FitSnapshot,
  defaultName: string,
  savedAt: string,
): SavedFit {
  return {
    ...snapshot,
    id: snapshot.assessment.id,
    name: defaultName,
    hasDefaultName: true,
    savedAt,
    updatedAt: savedAt,
    syncState: "localOnly",
  }
}

export function validateFitName(name: string): TextError | undefined {
  return validateRequiredText(name, MAX_FIT_NAME_LENGTH)
}

/** Always later than `previous.updatedAt`, so that an edit wins a merge after a clock change. */
export function getNextUpdatedAt(previous: { updatedAt: string }, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(previous.updatedAt) + 1)).toISOString()
}

/** Returns a copy in descending order of `getSortKey`, compared by code unit. */
export function sortDescending<Item>(
  items: Iterable<Item>,
  getSortKey: (item: Item) => string,
): Item[] {
  return Array.from(items, (item) => ({ item, key: getSortKey(item) }))
    .sort((left, right) => Number(left.key < right.key) - Number(left.key > right.key))
    .map(({ item }) => item)
}

/** Most recently saved first. */
export function sortFits(fits: Iterable<SavedFit>): SavedFit[] {
  return sortDescending(fits, (fit) => fit.savedAt + fit.id)
}
