import type { PhotoServices } from "./photoServices"

export function createNativePhotoServices(): PhotoServices {
  return {}
}
