import { countAnchors, FACE_ANCHOR_LAYERS, getAnchorCenter, POSE_ANCHOR_LAYERS } from "./anchors"
import { mapToImage, type Region } from "./geometry"
import { getOutputTensor, MODEL_INPUTS, type RunModel } from "./models"
import { type Detection, mergeOverlappingDetections } from "./nonMaximumSuppression"
import { type PixelImage, sampleTensor } from "./sampling"
import { applySigmoid } from "./statistics"

/** What each stage of one photo's analysis needs. */
export interface AnalysisContext {
  image: PixelImage
  runModel: RunModel
}

/** Each anchor regresses a centre, a width, a height and then keypoints, in input pixels. */
const DETECTORS = {
  poseDetector: { anchorLayers: POSE_ANCHOR_LAYERS, valuesPerAnchor: 12 },
  faceDetector: { anchorLayers: FACE_ANCHOR_LAYERS, valuesPerAnchor: 16 },
}

/** A score of 0.12, well under MediaPipe's 0.5, because a second model verifies each candidate. */
const MIN_CANDIDATE_LOGIT = -2

/** Runs a detector on `region` and returns its detections in image pixels, best first. */
export async function runDetector(
  { image, runModel }: AnalysisContext,
  modelName: keyof typeof DETECTORS,
  region: Region,
  input = sampleTensor(image, region, MODEL_INPUTS[modelName]),
): Promise<Detection[]> {
  const { anchorLayers, valuesPerAnchor } = DETECTORS[modelName]
  const inputSize = MODEL_INPUTS[modelName].size
  const anchorCount = countAnchors(anchorLayers)
  const outputs = await runModel(modelName, input)
  const logits = getOutputTensor(outputs, anchorCount)
  const values = getOutputTensor(outputs, anchorCount * valuesPerAnchor)

  const detections: Detection[] = []
  for (let index = 0; index < anchorCount; index++) {
    if (!(logits[index]! >= MIN_CANDIDATE_LOGIT)) continue
    const anchor = getAnchorCenter(anchorLayers, index)
    const start = index * valuesPerAnchor
    const decodePoint = (offset: number) =>
      mapToImage(region, {
        x: anchor.x + values[start + offset]! / inputSize,
        y: anchor.y + values[start + offset + 1]! / inputSize,
      })
    detections.push({
      score: applySigmoid(logits[index]!),
      center: decodePoint(0),
      size: (values[start + 2]! / inputSize) * region.size,
      keypoints: [decodePoint(4), decodePoint(6)],
    })
  }
  return mergeOverlappingDetections(detections)
}
