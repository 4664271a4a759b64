import type { Locale } from "expo-localization"
import type { ComponentType } from "react"

import type { AccountServices } from "./account/accountServices"
import type { DatePickerProps } from "./datePicker/datePicker"
import type { PhotoServices } from "./photo/photoServices"
import type { PickTextFile } from "./sharing/filePicker"
import type { FileSharing } from "./sharing/fileSharing"
import type { KeyValueStorage } from "./storage/keyValueStorage"

export type DeviceLocale = Pick<Locale, "languageCode" | "regionCode">

/** Everything that the app needs from its platform. Each entry point supplies one. */
export interface AppServices {
  photo: PhotoServices
  account: AccountServices
  storage: KeyValueStorage
  fileSharing: FileSharing
  pickTextFile: PickTextFile
  DatePicker: ComponentType<DatePickerProps>
  shareText(message: string): Promise<unknown>
  createId(): string
  /** In the user's order of preference. */
  getLocales(): DeviceLocale[]
  isOnline(): Promise<boolean>
  openUrl(url: string): Promise<unknown>
  playHaptic(kind: "selection" | "success"): void
}
