import type { Locale } from "expo-localization"

import type { AccountServices } from "./account/accountServices"
import type { PhotoServices } from "./photo/photoServices"
import type { FileSharing } from "./sharing/fileSharing"

export type DeviceLocale = Pick<Locale, "languageCode" | "regionCode">

/** Everything that the app needs from its platform. Each entry point supplies one. */
export interface AppServices {
  photo: PhotoServices
  account: AccountServices
  fileSharing: FileSharing
  shareText(message: string): Promise<unknown>
  createId(): string
  /** In the user's order of preference. */
  getLocales(): DeviceLocale[]
  isOnline(): Promise<boolean>
  openUrl(url: string): Promise<unknown>
  playHaptic(kind: "selection" | "success"): void
}
