import type { PhotoServices } from "@/services/photo/photoServices"

export function createBrowserPhotoServices(): PhotoServices {
  return {}
}
