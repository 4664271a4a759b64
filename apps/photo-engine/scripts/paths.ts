import { createRequire } from "node:module"
import path from "node:path"

import type { ModelName } from "../src"

export const resolvePackageFile = createRequire(import.meta.url).resolve

export const MOBILE_DIRECTORY = path.join(import.meta.dirname, "../../mobile")
export const MODEL_DIRECTORY = path.join(MOBILE_DIRECTORY, "assets/models")
export const LITERT_WASM_DIRECTORY = path.join(resolvePackageFile("@litertjs/core"), "../../wasm")

export function getModelPath(modelName: ModelName): string {
  return path.join(MODEL_DIRECTORY, `${modelName}.tflite`)
}
