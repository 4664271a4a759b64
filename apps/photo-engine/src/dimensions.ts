import { clampValue, computeBodyDimensions } from "@loftline/fit-engine"

import type { PhotoAnalysis } from "./analysis"
import { getDistance } from "./geometry"

export interface PhotoDimensions {
  /** From the photo alone. */
  rawShoulderBreadthCm: number
  rawHeadWidthCm: number
  /** The raw values, shrunk toward what the height predicts. */
  shoulderBreadthCm: number
  headWidthCm: number
}

/** `gain` x exp(`pitchSlope` x hipHeightRatioOffset): least squares on rendered bodies 0 to 23. */
const SHOULDER_CORRECTION = { gain: 0.971, pitchSlope: 1.062 }
const HEAD_CORRECTION = { gain: 0.976, pitchSlope: 2.376 }
/** The range of hipHeightRatioOffset in the renders; the correction is not extrapolated. */
const FITTED_OFFSET_RANGE = [-0.04, 0.1] as const
/** Makes the mean ANSUR II bideltoid breadth agree with the height formula's shoulder breadth. */
export const BIDELTOID_TO_SHOULDER_RATIO = 0.856
// ANSUR II: the regression of head breadth on height, and the range of each dimension.
const HEAD_WIDTH_REGRESSION = { interceptCm: 10.548, slope: 0.02724 }
const BIDELTOID_TO_HEIGHT_RANGE = [0.22, 0.365] as const
const HEAD_WIDTH_RANGE_CM = [13.1, 18] as const
/** A value further than this outside its range is a failed measurement, not an unusual body. */
const RANGE_TOLERANCE = 0.2
/** On real adults a photo errs at least as much as the height formula, so it gets no more weight. */
const PHOTO_WEIGHT = 0.5

function isPlausible(value: number, [minimum, maximum]: readonly [number, number]): boolean {
  return value >= minimum * (1 - RANGE_TOLERANCE) && value <= maximum * (1 + RANGE_TOLERANCE)
}

function shrinkToPrior(rawCm: number, priorCm: number): number {
  return priorCm + PHOTO_WEIGHT * (rawCm - priorCm)
}

/** Takes a front view. Returns `null` when it yields no plausible adult dimensions. */
export function estimateDimensions(
  { outline, face }: Pick<PhotoAnalysis, "outline" | "face">,
  heightCm: number,
): PhotoDimensions | null {
  if (!outline || !face) return null
  const { stature, shoulderEdges } = outline
  const priorHeadWidthCm =
    HEAD_WIDTH_REGRESSION.interceptCm + HEAD_WIDTH_REGRESSION.slope * heightCm
  const convertToCm = (lengthPx: number, { gain, pitchSlope }: typeof SHOULDER_CORRECTION) => {
    // Without the whole body, the face is the only scale reference.
    if (!stature) return (lengthPx * priorHeadWidthCm) / face.widthPx
    const offset = clampValue(stature.hipHeightRatioOffset, ...FITTED_OFFSET_RANGE)
    return ((lengthPx * heightCm) / stature.crownToFloorPx) * gain * Math.exp(pitchSlope * offset)
  }

  const bideltoidBreadthCm = convertToCm(getDistance(...shoulderEdges), SHOULDER_CORRECTION)
  const rawHeadWidthCm = convertToCm(face.widthPx, HEAD_CORRECTION)
  if (!isPlausible(bideltoidBreadthCm / heightCm, BIDELTOID_TO_HEIGHT_RANGE)) return null
  if (!isPlausible(rawHeadWidthCm, HEAD_WIDTH_RANGE_CM)) return null

  const rawShoulderBreadthCm = BIDELTOID_TO_SHOULDER_RATIO * bideltoidBreadthCm
  return {
    rawShoulderBreadthCm,
    rawHeadWidthCm,
    shoulderBreadthCm: shrinkToPrior(rawShoulderBreadthCm, predictShoulderBreadthCm(heightCm)),
    headWidthCm: shrinkToPrior(rawHeadWidthCm, priorHeadWidthCm),
  }
}

/** The height formula's value. */
export function predictShoulderBreadthCm(heightCm: number): number {
  return computeBodyDimensions({ heightCm, weightKg: null, headCircCm: null, photoMeasures: null })
    .shoulderBreadthCm
}
