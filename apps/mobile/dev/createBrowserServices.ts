import type { AppServices } from "@/services/appServices"
import { createPortableServices } from "@/services/createPortableServices"

export function createBrowserServices(): AppServices {
  return {
    ...createPortableServices(),
    // expo-linking would replace the preview's own tab.
    openUrl: async (url) => void window.open(url, "_blank", "noopener,noreferrer"),
  }
}
