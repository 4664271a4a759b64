import type { PhotoAnalyzer, PixelImage } from "@loftline/photo-engine"
import type { ImageProps } from "expo-image"

export type PhotoSource = "camera" | "gallery"

/** Upright, opaque and of `getAnalysisSize`. It is held in memory and refers to no file. */
export interface DecodedPhoto {
  pixels: PixelImage
  preview: ImageProps["source"]
}

export interface PhotoServices {
  analyzer: PhotoAnalyzer
  /** Never prompts. */
  isCameraDenied(): Promise<boolean>
  /** Prompts if the system allows, and resolves to whether the camera may be used. */
  requestCameraAccess(): Promise<boolean>
  /** Resolves to the URI of the app's temporary copy, or to `null` when the user cancels. */
  pickPhoto(source: PhotoSource): Promise<string | null>
  decodePhoto(uri: string): Promise<DecodedPhoto>
  /** Never throws. */
  deleteTemporaryCopy(uri: string): void
}
