import type { AppServices } from "@/services/appServices"
import { createPortableServices } from "@/services/createPortableServices"

import { createBrowserAccountServices } from "./account/createBrowserAccountServices"
import { BrowserDatePicker } from "./BrowserDatePicker"
import { browserFileSharing, downloadFile } from "./browserFileSharing"
import { createBrowserPhotoServices } from "./photo/createBrowserPhotoServices"
import { pickBrowserTextFile } from "./pickBrowserTextFile"

export function createBrowserServices(): AppServices {
  return {
    ...createPortableServices(),
    account: createBrowserAccountServices(),
    photo: createBrowserPhotoServices(),
    fileSharing: browserFileSharing,
    pickTextFile: pickBrowserTextFile,
    DatePicker: BrowserDatePicker,
    shareText: (message) => downloadFile("loftline.txt", message),
    // expo-linking would replace the preview's own tab.
    openUrl: async (url) => void window.open(url, "_blank", "noopener,noreferrer"),
  }
}
