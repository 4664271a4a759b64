import { createHash } from "node:crypto"
import { cpSync, mkdirSync, readFileSync, writeFileSync } from "node:fs"
import path from "node:path"

import type { ModelName } from "../src"
import {
  getModelPath,
  LITERT_WASM_DIRECTORY,
  MOBILE_DIRECTORY,
  MODEL_DIRECTORY,
  resolvePackageFile,
} from "./paths"

interface ModelSource {
  modelName: ModelName
  packageFile: string
  /** The model's position in an Emscripten archive, as its loader script lists it. */
  byteRange?: [start: number, end: number]
  sha256: string
}

const MODEL_SOURCES: ModelSource[] = [
  {
    modelName: "poseDetector",
    packageFile: "@mediapipe/pose/pose_solution_packed_assets.data",
    sha256: "a63c614bef30d35947f13be361820b1e4e3bec9cfeebf4d11216a18373108e85",
  },
  {
    modelName: "poseLandmarks",
    packageFile: "@mediapipe/pose/pose_landmark_full.tflite",
    sha256: "e9a5c5cb17f736fafd4c2ec1da3b3d331d6edbe8a0d32395855aeb2cdfd64b9f",
  },
  {
    modelName: "faceDetector",
    packageFile: "@mediapipe/face_detection/face_detection_full_range.tflite",
    sha256: "99bf9494d84f50acc6617d89873f71bf6635a841ea699c17cb3377f9507cfec3",
  },
  {
    modelName: "faceLandmarks",
    packageFile: "@mediapipe/face_mesh/face_mesh_solution_packed_assets.data",
    byteRange: [2495952, 3737848],
    sha256: "c603fa6149219a3e9487dc9abd7a0c24474c77263273d24868378cdf40aa26d1",
  },
]

mkdirSync(MODEL_DIRECTORY, { recursive: true })
for (const { modelName, packageFile, byteRange = [], sha256 } of MODEL_SOURCES) {
  const bytes = readFileSync(resolvePackageFile(packageFile)).subarray(...byteRange)
  const actualSha256 = createHash("sha256").update(bytes).digest("hex")
  if (actualSha256 !== sha256) {
    throw new Error(`${modelName} in ${packageFile} has SHA-256 ${actualSha256}, not ${sha256}`)
  }
  writeFileSync(getModelPath(modelName), bytes)
}

// The browser preview serves LiteRT.js itself, and loads neither the threaded nor the JSPI build.
cpSync(LITERT_WASM_DIRECTORY, path.join(MOBILE_DIRECTORY, "dev/public/litert"), {
  filter: (source) => !/threaded|jspi/.test(path.basename(source)),
  recursive: true,
})
