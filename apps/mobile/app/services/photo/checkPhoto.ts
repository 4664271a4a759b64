import { MIN_IMAGE_SIDE, type PhotoAnalysis } from "@loftline/photo-engine"

import type { DecodedPhoto, PhotoServices } from "./photoServices"

export type PhotoError = "unreadable" | "tooSmall" | "analysisFailed"

export type PhotoState =
  | { status: "empty" | "decoding" }
  | { status: "error"; error: PhotoError }
  | ({ status: "loadingModels" | "analyzing"; progress: number } & Pick<DecodedPhoto, "preview">)
  | ({ status: "analyzed"; analysis: PhotoAnalysis } & Pick<DecodedPhoto, "preview">)

/**
 * Decodes and analyzes the temporary copy at `uri`, which is deleted as soon as it has been read.
 * `onState` is not called once `signal` is aborted.
 */
export async function checkPhoto(
  services: PhotoServices,
  uri: string,
  signal: AbortSignal,
  onState: (state: PhotoState) => void,
): Promise<void> {
  function reportState(state: PhotoState) {
    if (!signal.aborted) onState(state)
  }

  reportState({ status: "decoding" })
  const photo = await services.decodePhoto(uri).catch(() => null)
  services.deleteTemporaryCopy(uri)
  if (!photo) return reportState({ status: "error", error: "unreadable" })
  const { pixels, preview } = photo
  if (Math.min(pixels.width, pixels.height) < MIN_IMAGE_SIDE) {
    return reportState({ status: "error", error: "tooSmall" })
  }

  reportState({ status: "loadingModels", progress: 0, preview })
  const onProgress = (progress: number) => reportState({ status: "analyzing", progress, preview })
  const analysis = await services.analyzer.analyze(pixels, { signal, onProgress }).catch(() => null)
  reportState(
    analysis
      ? { status: "analyzed", analysis, preview }
      : { status: "error", error: "analysisFailed" },
  )
}
