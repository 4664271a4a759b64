import { analyzeImage, type PhotoAnalysis } from "./analysis"
import type { Size } from "./geometry"
import { type LoadModel, loadModels, type RunModel } from "./models"
import type { PixelImage } from "./sampling"

/** Decoders shrink a photo to this long side; the thresholds were calibrated at it. */
export const MAX_IMAGE_SIDE = 1280
/** The shortest side that can hold a measurable head and both shoulders. */
export const MIN_IMAGE_SIDE = 128
/** Inferences for a passing front photo. A cluttered scene needs more. */
const TYPICAL_INFERENCE_COUNT = 6

export interface AnalysisOptions {
  /** Once `aborted`, `analyze` rejects before its next inference. */
  signal?: { readonly aborted: boolean }
  /** Called with a fraction below 1, first when the models have loaded. */
  onProgress?(fraction: number): void
}

export interface PhotoAnalyzer {
  analyze(photo: PixelImage, options?: AnalysisOptions): Promise<PhotoAnalysis>
}

/** The size to which a decoder shrinks a photo. */
export function getAnalysisSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_IMAGE_SIDE / Math.max(width, height))
  const scaleSide = (side: number) => Math.max(1, Math.round(side * scale))
  return { width: scaleSide(width), height: scaleSide(height) }
}

/** Loads the models on the first call, and again on the next call if that fails. */
export function createPhotoAnalyzer(loadModel: LoadModel): PhotoAnalyzer {
  let cachedRunModel: RunModel | undefined
  let queue: Promise<void> = Promise.resolve()

  async function runAnalysis(image: PixelImage, { signal, onProgress }: AnalysisOptions) {
    const { buffer, width, height } = image
    if (buffer.byteLength !== 4 * width * height) {
      throw new RangeError(
        `buffer has ${buffer.byteLength} bytes for width=${width}, height=${height}`,
      )
    }
    const runLoadedModel = (cachedRunModel ??= await loadModels(loadModel))
    let inferenceCount = 0
    const runModel: RunModel = async (modelName, input) => {
      if (signal?.aborted) throw new Error(`The analysis was aborted before ${modelName}`)
      onProgress?.(inferenceCount / Math.max(TYPICAL_INFERENCE_COUNT, inferenceCount + 1))
      inferenceCount++
      return runLoadedModel(modelName, input)
    }
    return analyzeImage({ image, runModel })
  }

  return {
    analyze(photo, options = {}) {
      // A TFLite interpreter is not reentrant, so analyses run one at a time.
      const analysis = queue.then(() => runAnalysis(photo, options))
      // The queue discards the result, so that it retains no landmarks.
      queue = Promise.allSettled([analysis]).then(() => undefined)
      return analysis
    },
  }
}
