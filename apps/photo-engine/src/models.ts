/** Input side in pixels and the value of a black pixel, from each MediaPipe graph. White is 1. */
export const MODEL_INPUTS = {
  poseDetector: { size: 224, minimum: -1 },
  poseLandmarks: { size: 256, minimum: 0 },
  faceDetector: { size: 192, minimum: -1 },
  faceLandmarks: { size: 192, minimum: 0 },
} as const

export type ModelName = keyof typeof MODEL_INPUTS

/** Maps a float32 NHWC RGB tensor to the output tensors, which the caller then owns. */
export type LoadedModel = (input: Float32Array<ArrayBuffer>) => Promise<Float32Array[]>

export type LoadModel = (modelName: ModelName) => Promise<LoadedModel>

export type RunModel = (
  modelName: ModelName,
  input: Float32Array<ArrayBuffer>,
) => Promise<Float32Array[]>

/** Loads one model at a time, because a runtime may compile on the JavaScript thread. */
export async function loadModels(loadModel: LoadModel): Promise<RunModel> {
  const models: Record<ModelName, LoadedModel> = {
    poseDetector: await loadModel("poseDetector"),
    poseLandmarks: await loadModel("poseLandmarks"),
    faceDetector: await loadModel("faceDetector"),
    faceLandmarks: await loadModel("faceLandmarks"),
  }
  return async (modelName, input) => {
    // react-native-fast-tflite ignores a wrongly sized input and reruns the previous one.
    const expectedLength = 3 * MODEL_INPUTS[modelName].size ** 2
    if (input.length !== expectedLength) {
      throw new RangeError(`${modelName} input has length ${input.length}, not ${expectedLength}`)
    }
    return models[modelName](input)
  }
}

/** Selects by length, which is unique within each model, so that output order does not matter. */
export function getOutputTensor(outputs: Float32Array[], length: number): Float32Array {
  const tensor = outputs.find((output) => output.length === length)
  if (!tensor) {
    const actualLengths = outputs.map((output) => output.length).join(", ")
    throw new RangeError(`No output tensor has length ${length}; the lengths are ${actualLengths}`)
  }
  return tensor
}
