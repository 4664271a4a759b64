import { createPhotoAnalyzer } from "@loftline/photo-engine"

import type { PhotoServices } from "@/services/photo/photoServices"

import { pickBrowserFile } from "../pickBrowserFile"
import { createFakePhotoAnalyzer } from "./createFakePhotoAnalyzer"
import { decodeBrowserPhoto } from "./decodeBrowserPhoto"
import { loadBrowserModel } from "./loadBrowserModel"

/** expo-image-picker always reports "granted" in a browser, so this asks the browser itself. */
async function isCameraDenied(): Promise<boolean> {
  return (await navigator.permissions.query({ name: "camera" })).state === "denied"
}

/** Unlike expo-image-picker's web build, this leaves rejecting a non-image to the decoder. */
const pickBrowserPhoto: PhotoServices["pickPhoto"] = async (source) => {
  const file = await pickBrowserFile({
    accept: "image/*",
    ...(source === "camera" && { capture: "environment" }),
  })
  return file ? URL.createObjectURL(file) : null
}

export function createBrowserPhotoServices(): PhotoServices {
  return {
    analyzer:
      process.env.EXPO_PUBLIC_FAKE_PHOTO_ANALYZER === "1"
        ? createFakePhotoAnalyzer()
        : createPhotoAnalyzer(loadBrowserModel),
    isCameraDenied,
    requestCameraAccess: async () => !(await isCameraDenied()),
    pickPhoto: pickBrowserPhoto,
    decodePhoto: decodeBrowserPhoto,
    deleteTemporaryCopy: (uri) => URL.revokeObjectURL(uri),
  }
}
