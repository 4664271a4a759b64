import { type AssessmentDraft, isSafetyAnswered } from "@loftline/fit-engine"

import type { AssessmentStepRoute } from "./routes"

/** The steps to reopen for `draft`. Never Results, since the defaults may not have been reviewed. */
export function listResumeRoutes(draft: AssessmentDraft): (AssessmentStepRoute | "SafetyAdvice")[] {
  if (!isSafetyAnswered(draft)) return ["Safety"]
  if (draft.heightCm === null && draft.state === "paused") return ["Safety", "SafetyAdvice"]
  if (draft.heightCm === null || draft.positions.length === 0) return ["Safety", "Measurements"]
  return ["Safety", "Measurements", "Preferences"]
}
