import type { LoadModel } from "@loftline/photo-engine"
import { loadTensorflowModel } from "react-native-fast-tflite"

import { getModelUrl } from "./modelAssets"

export const loadNativeModel: LoadModel = async (modelName) => {
  const model = await loadTensorflowModel({ url: await getModelUrl(modelName) }, [])
  return async (input) => {
    // `run` infers on a background thread, so the JavaScript thread is free between stages.
    const outputBuffers = await model.run([input.buffer])
    // The library overwrites these buffers on the model's next run.
    return outputBuffers.map((buffer) => new Float32Array(buffer.slice(0)))
  }
}
