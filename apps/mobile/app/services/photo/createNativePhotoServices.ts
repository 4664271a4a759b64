import { createPhotoAnalyzer } from "@loftline/photo-engine"
import {
  getCameraPermissionsAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
} from "expo-image-picker"

import { decodeNativePhoto } from "./decodeNativePhoto"
import { loadNativeModel } from "./loadNativeModel"
import type { PhotoServices } from "./photoServices"
import { pickPhoto } from "./pickPhoto"
import { deleteAllTemporaryCopies, deleteTemporaryCopy } from "./temporaryCopies"

export function createNativePhotoServices(): PhotoServices {
  // Copies remain when the previous process ended behind the picker or during decoding.
  deleteAllTemporaryCopies()
  return {
    analyzer: createPhotoAnalyzer(loadNativeModel),
    isCameraDenied: async () =>
      (await getCameraPermissionsAsync()).status === PermissionStatus.DENIED,
    requestCameraAccess: async () => (await requestCameraPermissionsAsync()).granted,
    pickPhoto,
    decodePhoto: decodeNativePhoto,
    deleteTemporaryCopy,
  }
}
