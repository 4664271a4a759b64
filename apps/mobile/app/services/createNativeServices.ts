import { openURL } from "expo-linking"

import type { AppServices } from "./appServices"
import { createPortableServices } from "./createPortableServices"

export function createNativeServices(): AppServices {
  return {
    ...createPortableServices(),
    openUrl: openURL,
  }
}
