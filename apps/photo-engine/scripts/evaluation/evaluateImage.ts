import {
  estimateDimensions,
  findPhotoProblem,
  getPhotoOutcome,
  type PhotoAnalyzer,
  type PixelImage,
} from "../../src"

export type ImageResult = Awaited<ReturnType<typeof evaluateImage>>

/** Checks one image as both views. Dimensions are `null` unless it passes as the front view. */
export async function evaluateImage(analyzer: PhotoAnalyzer, image: PixelImage, heightCm: number) {
  const analysis = await analyzer.analyze(image)
  const frontOutcome = getPhotoOutcome(findPhotoProblem(analysis, "front", heightCm))
  const dimensions = frontOutcome === "pass" ? estimateDimensions(analysis, heightCm) : null
  return {
    frontOutcome,
    sideOutcome: getPhotoOutcome(findPhotoProblem(analysis, "side", heightCm)),
    rawShoulderBreadthCm: dimensions?.rawShoulderBreadthCm ?? null,
    shoulderBreadthCm: dimensions?.shoulderBreadthCm ?? null,
    headWidthCm: dimensions?.headWidthCm ?? null,
  }
}
