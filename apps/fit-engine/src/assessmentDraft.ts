import { hasSafetyFlag } from "./safety"
import {
  type Assessment,
  SAFETY_QUESTIONS,
  type SafetyQuestion,
  SLEEP_POSITIONS,
  type SleepPosition,
} from "./types"

/** An assessment whose required answers may still be `null`. */
export interface AssessmentDraft extends Omit<
  Assessment,
  "safety" | "heightCm" | "primaryPosition"
> {
  safety: Record<SafetyQuestion, boolean | null>
  heightCm: number | null
  primaryPosition: SleepPosition | null
}

export type DraftChanges = Partial<Omit<AssessmentDraft, "id" | "createdAt" | "state">>

export function createDraft(id: string, createdAt: string): AssessmentDraft {
  return {
    id,
    createdAt,
    safety: { numbness: null, recentInjury: null, headaches: null, worsening: null },
    state: "draft",
    heightCm: null,
    weightKg: null,
    headCircCm: null,
    positions: [],
    primaryPosition: null,
    mattress: "medium",
    adjustablePref: "any",
    avoidMaterials: [],
    photoMeasures: null,
  }
}

/** Copies every answer of `source` but the safety answers, which may have changed since. */
export function createRedoDraft(
  source: Assessment,
  id: string,
  createdAt: string,
): AssessmentDraft {
  const { safety, state } = createDraft(id, createdAt)
  return { ...source, id, createdAt, safety, state }
}

export function isSafetyAnswered(draft: AssessmentDraft): boolean {
  return SAFETY_QUESTIONS.every((question) => draft.safety[question] !== null)
}

export function isDraftAnswered(draft: AssessmentDraft): draft is Assessment {
  return isSafetyAnswered(draft) && draft.heightCm !== null && draft.primaryPosition !== null
}

/** Returns `draft` itself when `changes` alters no value. */
export function applyDraftChanges(draft: AssessmentDraft, changes: DraftChanges): AssessmentDraft {
  const updated = { ...draft, ...changes }
  if (JSON.stringify(updated) === JSON.stringify(draft)) return draft
  // Photo dimensions are scaled by heightCm.
  if (updated.heightCm !== draft.heightCm) updated.photoMeasures = null
  if (hasSafetyFlag(updated.safety)) return { ...updated, state: "paused" }
  return { ...updated, state: isDraftAnswered(updated) ? "complete" : "draft" }
}

/** Adds or removes `value`, keeping the order of `options`. */
export function toggleSelection<T>(options: readonly T[], selected: readonly T[], value: T): T[] {
  return options.filter((option) => selected.includes(option) !== (option === value))
}

/** Keeps `primaryPosition` among the selected positions. */
export function togglePosition(draft: AssessmentDraft, position: SleepPosition): DraftChanges {
  const positions = toggleSelection(SLEEP_POSITIONS, draft.positions, position)
  const retainedPrimary = positions.find((selected) => selected === draft.primaryPosition)
  return { positions, primaryPosition: retainedPrimary ?? positions[0] ?? null }
}
