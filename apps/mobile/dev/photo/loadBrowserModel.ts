import type { LoadModel } from "@loftline/photo-engine"
import { loadLiteRtModel } from "@loftline/photo-engine/dev/liteRtRuntime"

import { getModelUrl } from "@/services/photo/modelAssets"

/** The install step copies LiteRT.js's WebAssembly to dev/public/litert. */
const WASM_DIRECTORY = "/litert/"

export const loadBrowserModel: LoadModel = async (modelName) => {
  const runInference = await loadLiteRtModel(WASM_DIRECTORY, await getModelUrl(modelName))
  return async (input) => {
    // Inference blocks the main thread here, so the page paints and takes input before each one.
    await new Promise((resolve) => setTimeout(resolve))
    return runInference(input)
  }
}
