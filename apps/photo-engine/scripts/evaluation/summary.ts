import type { ImageResult } from "./evaluateImage"
import type { Label } from "./labels"
import { BIDELTOID_TO_SHOULDER_RATIO, predictShoulderBreadthCm } from "../../src"

export type EvaluatedImage = Label & ImageResult

export interface SummaryLine {
  text: string
  /** Absent on a line without a target. */
  isMet?: boolean
}

const MIN_ACCEPTABLE_RATE = 0.95
const MAX_SHOULDER_ERROR_CM = 1

export function summarizeRate(
  title: string,
  count: number,
  total: number,
  minimumRate?: number,
): SummaryLine[] {
  if (total === 0) return []
  const text = `${title}: ${count}/${total} (${((100 * count) / total).toFixed(1)}%)`
  if (minimumRate === undefined) return [{ text }]
  return [{ text: `${text}, target ${100 * minimumRate}%`, isMet: count / total >= minimumRate }]
}

function summarizeOutcomes(images: EvaluatedImage[]): SummaryLine[] {
  const outcomes = images
    .flatMap((image) => [
      {
        name: `${image.file} front`,
        actual: image.frontOutcome,
        expected: image.expectedFrontOutcomes,
      },
      {
        name: `${image.file} side`,
        actual: image.sideOutcome,
        expected: image.expectedSideOutcomes,
      },
    ])
    .filter(({ expected }) => expected)
  const mismatches = outcomes.filter(({ actual, expected }) => !expected?.includes(actual))
  return [
    ...mismatches.map(({ name, actual, expected }) => ({
      text: `${name}: ${actual}, expected ${expected?.join(" or ")}`,
    })),
    ...summarizeRate(
      "Acceptable outcomes",
      outcomes.length - mismatches.length,
      outcomes.length,
      MIN_ACCEPTABLE_RATE,
    ),
  ]
}

function summarizeRejections(title: string, images: EvaluatedImage[]): SummaryLine[] {
  const rejected = images.filter(
    (image) => image.frontOutcome !== "pass" && image.sideOutcome !== "pass",
  )
  return summarizeRate(title, rejected.length, images.length, 1)
}

function summarizeShoulderErrors(images: EvaluatedImage[], framing: string): SummaryLine[] {
  const errors = images.flatMap((image) => {
    const { bideltoidBreadthCm, rawShoulderBreadthCm, shoulderBreadthCm } = image
    if (
      image.framing !== framing ||
      !bideltoidBreadthCm ||
      !rawShoulderBreadthCm ||
      !shoulderBreadthCm
    )
      return []
    const getError = (estimateCm: number) =>
      Math.abs(estimateCm - BIDELTOID_TO_SHOULDER_RATIO * bideltoidBreadthCm)
    return {
      raw: getError(rawShoulderBreadthCm),
      shown: getError(shoulderBreadthCm),
      formula: getError(predictShoulderBreadthCm(image.heightCm)),
    }
  })
  if (errors.length === 0) return []
  const getMean = (kind: "raw" | "shown" | "formula") =>
    errors.reduce((sum, error) => sum + error[kind], 0) / errors.length
  const text =
    `Mean shoulder error on ${errors.length} ${framing} images: raw ${getMean("raw").toFixed(2)} cm, ` +
    `shown ${getMean("shown").toFixed(2)} cm, height formula ${getMean("formula").toFixed(2)} cm`
  if (framing !== "fullBody") return [{ text }]
  return [
    {
      text: `${text}, target raw <= ${MAX_SHOULDER_ERROR_CM} cm and under half the formula's`,
      isMet: getMean("raw") <= MAX_SHOULDER_ERROR_CM && getMean("raw") < getMean("formula") / 2,
    },
  ]
}

/** Has a line for each figure that the labels allow, and none when they hold only `file`. */
export function summarizeEvaluation(images: EvaluatedImage[]): SummaryLine[] {
  const isEmptyScene = (label: Label) =>
    label.peopleCount === 0 || label.expectedFrontOutcomes?.join() === "noPerson"
  const isSelfie = (label: Label) => label.framing === "selfie" || /selfie/i.test(label.file)
  return [
    ...summarizeOutcomes(images),
    ...summarizeRejections("Images without a person rejected", images.filter(isEmptyScene)),
    ...summarizeRejections("Selfies rejected", images.filter(isSelfie)),
    ...summarizeShoulderErrors(images, "fullBody"),
    ...summarizeShoulderErrors(images, "upperBody"),
  ]
}
