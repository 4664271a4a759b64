import { LANGUAGES } from "@loftline/fit-engine"
import { createStore } from "zustand"

import type { DeviceLocale } from "@/services/appServices"
import type { Settings } from "@/services/storage/singletonRecords"

const US_CUSTOMARY_REGIONS = ["US", "PR", "LR", "MM"]

export interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): void
}

export function getDefaultSettings(locales: DeviceLocale[]): Settings {
  const [language = "en"] = locales.flatMap((locale) =>
    LANGUAGES.filter((supported) => supported === locale.languageCode),
  )
  const usesUsUnits = US_CUSTOMARY_REGIONS.includes(locales[0]?.regionCode ?? "")
  return {
    language,
    unitSystem: usesUsUnits ? "us" : "metric",
    appearance: "system",
    invitationDismissedOn: null,
  }
}

export function createSettingsStore(locales: DeviceLocale[]) {
  return createStore<SettingsState>((set) => ({
    ...getDefaultSettings(locales),
    updateSettings: (changes) => set(changes),
  }))
}
