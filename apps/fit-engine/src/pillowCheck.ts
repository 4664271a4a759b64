import type { InputLimits } from "./measurementInput"
import { getRangeOffsetCm } from "./targets"
import type { Target } from "./types"

export const PILLOW_HEIGHT_LIMITS: InputLimits = {
  metric: { min: 1, max: 25, unit: "cm" },
  us: { min: 0.4, max: 9.84, unit: "in" },
}

/** 0 when `heightCm` is inside `target`; otherwise the signed change that reaches its midpoint. */
export function getHeightCorrectionCm(heightCm: number, target: Target): number {
  return getRangeOffsetCm(heightCm, target) === 0 ? 0 : target.midCm - heightCm
}
