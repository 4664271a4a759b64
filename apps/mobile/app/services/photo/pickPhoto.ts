import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker"

import type { PhotoServices } from "./photoServices"

/** The system gallery picker needs no permission, and hands over a copy of the chosen file. */
export const pickPhoto: PhotoServices["pickPhoto"] = async (source) => {
  const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync
  const { assets } = await launchPicker({ mediaTypes: ["images"], quality: 1 })
  return assets?.[0]?.uri ?? null
}
