import type { Landmarks, PhotoAnalysis, PhotoView } from "../src"

const CENTER_X = 480
/** Each left landmark's distance from the midline, and its y, seen from the front. */
const JOINT_POSITIONS = {
  Ear: [42, 215],
  Shoulder: [108, 330],
  Elbow: [130, 500],
  Wrist: [140, 650],
  Hip: [60, 630],
  Knee: [62, 870],
  Ankle: [64, 1090],
  Toe: [76, 1140],
} as const

/** A made-up analysis that passes as `view`, for the fake analyzer and for tests. */
export function createSampleAnalysis(view: PhotoView): PhotoAnalysis {
  const isFront = view === "front"
  const createLandmark = (offsetX: number, y: number) => ({
    x: CENTER_X + offsetX * (isFront ? 1 : 0.1),
    y,
    visibility: 1,
  })
  const landmarks: Landmarks = Object.fromEntries([
    ["nose", createLandmark(0, 225)],
    ...Object.entries(JOINT_POSITIONS).flatMap(([joint, [offsetX, y]]) => [
      [`left${joint}`, createLandmark(offsetX, y)],
      [`right${joint}`, createLandmark(-offsetX, y)],
    ]),
  ])
  return {
    confidence: isFront ? 0.95 : 0.85,
    landmarks,
    peopleCount: 1,
    heads: [{ center: landmarks.nose, size: 100 }],
    imageSize: { width: 2 * CENTER_X, height: 1280 },
    quality: {
      frameHighlight: 220,
      sharpness: 4,
      lighting: {
        faceHighlight: 160,
        eyeHighlight: 170,
        bodyHighlight: 150,
        backdropMedian: 190,
        imbalance: { face: 0, torso: 0, backdrop: 0 },
      },
    },
    posture: { shoulderYawDegrees: isFront ? 0 : 90, nearSide: "left", arms: [] },
    outline: isFront
      ? {
          shoulderEdges: [createLandmark(-160, 360), createLandmark(160, 360)],
          stature: { crownToFloorPx: 1000, hipHeightRatioOffset: 0 },
        }
      : null,
    face: isFront ? { widthPx: 88, yawDegrees: 0 } : null,
  }
}
