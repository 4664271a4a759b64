import type { ModelName } from "@loftline/photo-engine"
import { Asset } from "expo-asset"

import faceDetector from "../../../assets/models/faceDetector.tflite"
import faceLandmarks from "../../../assets/models/faceLandmarks.tflite"
import poseDetector from "../../../assets/models/poseDetector.tflite"
import poseLandmarks from "../../../assets/models/poseLandmarks.tflite"

const MODEL_ASSET_IDS = { faceDetector, faceLandmarks, poseDetector, poseLandmarks }

/** An Android release holds assets as resources, which `downloadAsync` copies to a local file. */
export async function getModelUrl(modelName: ModelName): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(MODEL_ASSET_IDS[modelName]).downloadAsync()
  return localUri ?? uri
}
