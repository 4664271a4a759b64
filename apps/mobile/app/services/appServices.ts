import type { Locale } from "expo-localization"

export type DeviceLocale = Pick<Locale, "languageCode" | "regionCode">

/** Everything that the app needs from its platform. Each entry point supplies one. */
export interface AppServices {
  createId(): string
  /** In the user's order of preference. */
  getLocales(): DeviceLocale[]
  isOnline(): Promise<boolean>
  openUrl(url: string): Promise<unknown>
  playHaptic(kind: "selection" | "success"): void
}
