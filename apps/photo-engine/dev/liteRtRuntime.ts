import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } from "@litertjs/core"

import type { LoadedModel } from "../src"

function startLiteRt(wasmDirectory: string) {
  // Emscripten sends LiteRT's routine log to console.error. Failures surface as exceptions anyway.
  Object.assign(globalThis, { Module: { print: () => undefined, printErr: () => undefined } })
  return loadLiteRt(wasmDirectory)
}

/** Compiles a .tflite model, given as a URL or as bytes, for single-threaded CPU inference. */
export async function loadLiteRtModel(
  wasmDirectory: string,
  source: string | Uint8Array,
): Promise<LoadedModel> {
  await (getGlobalLiteRtPromise() ?? startLiteRt(wasmDirectory))
  const model = await loadAndCompile(source, { accelerator: "wasm" })
  const inputShape = model.getInputDetails()[0]?.shape
  return async (input) => {
    const inputTensor = new Tensor(input, inputShape)
    const outputTensors = await model.run([inputTensor]).finally(() => inputTensor.delete())
    return outputTensors.map((tensor) => {
      const values = tensor.toTypedArray() as Float32Array
      tensor.delete()
      return values
    })
  }
}
