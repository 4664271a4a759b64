import { type Assessment, SAFETY_QUESTIONS, type SafetyQuestion } from "./types"

/** Accepts unanswered questions (`null`), because one "yes" pauses an incomplete draft too. */
export function hasSafetyFlag(answers: Record<SafetyQuestion, boolean | null>): boolean {
  return SAFETY_QUESTIONS.some((question) => answers[question])
}

export function isAssessmentPaused(assessment: Pick<Assessment, "safety" | "state">): boolean {
  return assessment.state === "paused" || hasSafetyFlag(assessment.safety)
}
