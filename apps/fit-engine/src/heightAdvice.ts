import { type FollowUp, getPillowKey, sortFollowUps } from "./followUp"
import { FLOAT_TOLERANCE } from "./math"
import { clampToTargetLimits } from "./targets"

const INITIAL_STEP_CM = 1
const FINE_STEP_CM = 0.5
const SEVERE_STIFFNESS = 3
const FEEDBACK_DIRECTIONS = { tooLow: 1, aboutRight: 0, tooHigh: -1 }

export type HeightAdvice =
  | { kind: "checkSafety" | "noFeedback" | "contradictory" | "keepHeight" | "atLimit" }
  /** `changeCm` is negative for lowering. `newHeightCm` is `null` when the height is not known. */
  | { kind: "adjust"; changeCm: number; newHeightCm: number | null }

/** `followUps` is sorted latest first. */
function hasStiffnessWarning(followUps: FollowUp[]): boolean {
  const [latest, previous, earliest] = followUps
  const isSevere = followUps.some(
    ({ date, stiffness }) => date === latest?.date && stiffness === SEVERE_STIFFNESS,
  )
  if (isSevere || !latest || !previous || !earliest) return isSevere
  return earliest.stiffness < previous.stiffness && previous.stiffness < latest.stiffness
}

function findContradictoryDates(followUps: FollowUp[]): Set<string> {
  const feedbackByDate = new Map<string, FollowUp["heightFeedback"]>()
  const dates = new Set<string>()
  for (const { date, heightFeedback } of followUps) {
    if (heightFeedback === null) continue
    if ((feedbackByDate.get(date) ?? heightFeedback) !== heightFeedback) dates.add(date)
    feedbackByDate.set(date, heightFeedback)
  }
  return dates
}

/** The part of `stepCm` that ends within the target limits, or 0 if less than a fine step does. */
function limitStepCm(stepCm: number, heightCm: number | null): number {
  if (heightCm === null) return stepCm
  const newHeightCm = clampToTargetLimits(heightCm + stepCm)
  if (newHeightCm === heightCm + stepCm) return stepCm
  const changeCm = newHeightCm - heightCm
  return changeCm * Math.sign(stepCm) > FINE_STEP_CM - FLOAT_TOLERANCE ? changeCm : 0
}

/** Replays the consecutive entries of one pillow, earliest first, with one suggestion per date. */
function replayTrial(trial: FollowUp[], contradictoryDates: Set<string>): HeightAdvice {
  // After a suggestion this assumes that it was followed, which is enough to respect the limits.
  let heightCm = trial[0]?.product?.compressedHeightCm ?? null
  let isHeightAssumed = false
  let stepCm = INITIAL_STEP_CM
  let previousDirection = 0
  let currentDate = ""
  let feedback: FollowUp["heightFeedback"] = null
  let changeCm = 0

  for (const { date, heightFeedback, measuredHeightCm } of trial) {
    if (date !== currentDate) {
      if (heightCm !== null) heightCm += changeCm
      isHeightAssumed ||= changeCm !== 0
      currentDate = date
      feedback = null
    }
    if (measuredHeightCm !== null) {
      // A second measurement on one date follows an adjustment, which outdates the feedback.
      if (measuredHeightCm !== heightCm) feedback = null
      heightCm = measuredHeightCm
      isHeightAssumed = false
    }
    if (!contradictoryDates.has(date)) feedback = heightFeedback ?? feedback
    const direction = feedback ? FEEDBACK_DIRECTIONS[feedback] : 0
    if (direction * previousDirection < 0) stepCm = FINE_STEP_CM
    previousDirection = direction || previousDirection
    changeCm = limitStepCm(direction * stepCm, heightCm)
  }

  if (contradictoryDates.has(currentDate)) return { kind: "contradictory" }
  if (feedback === null) return { kind: "noFeedback" }
  if (feedback === "aboutRight") return { kind: "keepHeight" }
  if (changeCm === 0) return { kind: "atLimit" }
  return {
    kind: "adjust",
    changeCm,
    newHeightCm: heightCm === null || isHeightAssumed ? null : heightCm + changeCm,
  }
}

/** Advice for the pillow of the latest follow-up. */
export function computeHeightAdvice(followUps: readonly FollowUp[]): HeightAdvice {
  const sorted = sortFollowUps(followUps)
  if (hasStiffnessWarning(sorted)) return { kind: "checkSafety" }
  const pillowKeys = sorted.map(getPillowKey)
  const changeIndex = pillowKeys.findIndex((key) => key !== pillowKeys[0])
  const trial = sorted.slice(0, changeIndex === -1 ? undefined : changeIndex).reverse()
  const pillowEntries = sorted.filter((_, index) => pillowKeys[index] === pillowKeys[0])
  return replayTrial(trial, findContradictoryDates(pillowEntries))
}
