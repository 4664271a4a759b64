import { computeBodyDimensions } from "./bodyDimensions"
import { clampValue, FLOAT_TOLERANCE } from "./math"
import type {
  Assessment,
  HeightRange,
  MattressFirmness,
  RangeRelation,
  SleepPosition,
  Target,
} from "./types"

export const MATTRESS_SINK_CM: Record<MattressFirmness, number> = { soft: 3, medium: 2, firm: 1 }
export const TARGET_LIMITS: HeightRange = { minCm: 2, maxCm: 18 }
export const RANGE_HALF_WIDTH_CM = 1.5
export const MINIMUM_STOMACH_MID_CM = 3

function computeMidCm(position: SleepPosition, assessment: Assessment): number {
  const sinkCm = MATTRESS_SINK_CM[assessment.mattress]
  switch (position) {
    case "side": {
      const { shoulderBreadthCm, headWidthCm } = computeBodyDimensions(assessment)
      return (shoulderBreadthCm - headWidthCm) / 2 - sinkCm
    }
    case "back":
      return 0.045 * assessment.heightCm - sinkCm / 2
    case "stomach":
      return Math.max(MINIMUM_STOMACH_MID_CM, 0.02 * assessment.heightCm - sinkCm / 2)
  }
}

export function clampToTargetLimits(heightCm: number): number {
  return clampValue(heightCm, TARGET_LIMITS.minCm, TARGET_LIMITS.maxCm)
}

export function computeTargets(assessment: Assessment): Target[] {
  return [...new Set(assessment.positions)].map((position) => {
    const midCm = computeMidCm(position, assessment)
    if (!Number.isFinite(midCm)) {
      throw new RangeError(
        `No finite target for position=${position}, heightCm=${assessment.heightCm}, mattress=${assessment.mattress}`,
      )
    }
    return {
      position,
      minCm: clampToTargetLimits(midCm - RANGE_HALF_WIDTH_CM),
      maxCm: clampToTargetLimits(midCm + RANGE_HALF_WIDTH_CM),
      midCm: clampToTargetLimits(midCm),
    }
  })
}

export function getTarget(targets: readonly Target[], position: SleepPosition): Target {
  const target = targets.find((candidate) => candidate.position === position)
  if (!target) throw new RangeError(`targets has no entry for position=${position}`)
  return target
}

export function getSupportRange(targets: readonly HeightRange[]): HeightRange {
  return {
    minCm: Math.min(...targets.map((target) => target.minCm)),
    maxCm: Math.max(...targets.map((target) => target.maxCm)),
  }
}

/** Whether one height can lie inside every range. */
export function hasCommonHeight(targets: readonly HeightRange[]): boolean {
  const highestMinCm = Math.max(...targets.map((target) => target.minCm))
  return targets.every((target) => getRangeOffsetCm(highestMinCm, target) === 0)
}

/** Signed distance to the nearest inclusive bound: negative below, 0 inside, positive above. */
export function getRangeOffsetCm(heightCm: number, range: HeightRange): number {
  const offsetCm = heightCm - clampValue(heightCm, range.minCm, range.maxCm)
  return Math.abs(offsetCm) < FLOAT_TOLERANCE ? 0 : offsetCm
}

export function getRangeRelation(heightCm: number, range: HeightRange): RangeRelation {
  const offsetCm = getRangeOffsetCm(heightCm, range)
  if (offsetCm === 0) return "inside"
  return offsetCm < 0 ? "below" : "above"
}
