import type { AnalysisContext } from "./detection"
import { estimateFaceMesh, type FaceMesh } from "./faceMesh"
import type { Size } from "./geometry"
import { measureFrameHighlight, measureSubjectLighting } from "./lighting"
import type { Box } from "./nonMaximumSuppression"
import { measureOutline, type Outline } from "./outline"
import { findPeople } from "./people"
import type { Landmarks } from "./pose"
import { measurePosture, type Posture, PROFILE_YAW_DEGREES } from "./posture"
import type { PhotoQuality } from "./quality"
import { measureFrameSharpness, measureSharpness } from "./sharpness"

/** What one photo shows, whichever view it is meant for. Coordinates are image pixels. */
export interface PhotoAnalysis {
  /** From 0 to 1: the geometric mean of the body's and the face's detection scores. */
  confidence: number
  /** `null`, like every subject value below, unless exactly one body was found. */
  landmarks: Landmarks | null
  /** 0, 1, or 2 for two or more. */
  peopleCount: number
  heads: Box[]
  imageSize: Size
  quality: PhotoQuality
  posture: Posture | null
  /** `outline` and `face` are also `null` unless the body is turned toward the camera. */
  outline: Outline | null
  face: Pick<FaceMesh, "widthPx" | "yawDegrees"> | null
}

export async function analyzeImage(context: AnalysisContext): Promise<PhotoAnalysis> {
  const { image } = context
  const people = await findPeople(context)
  const frameHighlight = measureFrameHighlight(image)
  const sceneAnalysis: PhotoAnalysis = {
    confidence: 0,
    landmarks: null,
    peopleCount: people.length,
    heads: people.map(({ head: { center, size } }) => ({ center, size })),
    imageSize: { width: image.width, height: image.height },
    quality: {
      frameHighlight,
      sharpness: people.length === 0 ? measureFrameSharpness(image) : null,
      lighting: null,
    },
    posture: null,
    outline: null,
    face: null,
  }
  const [subject] = people
  if (!subject?.pose || people.length > 1) return sceneAnalysis

  const { head, pose, face } = subject
  const posture = measurePosture(pose)
  const isFrontal = posture.shoulderYawDegrees < PROFILE_YAW_DEGREES.min
  const faceMesh = face && isFrontal ? await estimateFaceMesh(context, face) : null
  return {
    ...sceneAnalysis,
    confidence: Math.sqrt(pose.score * (face?.score ?? 0)),
    landmarks: pose.landmarks,
    quality: {
      frameHighlight,
      sharpness: measureSharpness(image, head),
      lighting: measureSubjectLighting(image, head, pose, faceMesh),
    },
    posture,
    outline: isFrontal ? measureOutline(pose, image) : null,
    face: faceMesh && { widthPx: faceMesh.widthPx, yawDegrees: faceMesh.yawDegrees },
  }
}
