import type { Assessment, Measurements } from "./types"

const SHOULDER_TO_HEIGHT_RATIO = 0.245
const HEAD_CIRCUMFERENCE_TO_WIDTH_RATIO = 3.3
const DEFAULT_HEAD_WIDTH_CM = 15

export interface BodyDimensions {
  shoulderBreadthCm: number
  shoulderSource: "photo" | "height" | "heightAndWeight"
  headWidthCm: number
  headSource: "photo" | "circumference" | "default"
}

function getWeightAdjustmentCm(weightKg: number | null): number {
  if (weightKg === null) return 0
  if (weightKg > 90) return 1.5
  return weightKg < 55 ? -1 : 0
}

export function computeBodyDimensions({
  heightCm,
  weightKg,
  headCircCm,
  photoMeasures,
}: Measurements & Pick<Assessment, "photoMeasures">): BodyDimensions {
  if (photoMeasures) {
    const { shoulderBreadthCm, headWidthCm } = photoMeasures
    return { shoulderBreadthCm, shoulderSource: "photo", headWidthCm, headSource: "photo" }
  }
  const weightAdjustmentCm = getWeightAdjustmentCm(weightKg)
  return {
    shoulderBreadthCm: SHOULDER_TO_HEIGHT_RATIO * heightCm + weightAdjustmentCm,
    shoulderSource: weightAdjustmentCm === 0 ? "height" : "heightAndWeight",
    headWidthCm: headCircCm
      ? headCircCm / HEAD_CIRCUMFERENCE_TO_WIDTH_RATIO
      : DEFAULT_HEAD_WIDTH_CM,
    headSource: headCircCm ? "circumference" : "default",
  }
}
