import { createPhotoAnalyzer } from "@loftline/photo-engine"

import type { PhotoServices } from "@/services/photo/photoServices"

import { createFakePhotoAnalyzer } from "./createFakePhotoAnalyzer"
import { decodeBrowserPhoto } from "./decodeBrowserPhoto"
import { loadBrowserModel } from "./loadBrowserModel"

/** expo-image-picker always reports "granted" in a browser, so this asks the browser itself. */
async function isCameraDenied(): Promise<boolean> {
  return (await navigator.permissions.query({ name: "camera" })).state === "denied"
}

/** Unlike expo-image-picker's web build, this leaves rejecting a non-image to the decoder. */
const pickBrowserPhoto: PhotoServices["pickPhoto"] = (source) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: "image/*",
      hidden: true,
    })
    if (source === "camera") input.setAttribute("capture", "environment")
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0]
      input.remove()
      resolve(file ? URL.createObjectURL(file) : null)
    }
    document.body.appendChild(input).click()
  })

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
