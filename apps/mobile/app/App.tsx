import { useFonts } from "expo-font"
import { useEffect, useMemo, useState } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"
import { useStore } from "zustand"

import { createLocalization, LocalizationContext } from "@/i18n/localization"
import { AppNavigator } from "@/navigators/AppNavigator"
import type { AppServices } from "@/services/appServices"
import { ServicesContext } from "@/services/servicesContext"
import { createAppStores, StoresContext, useSettingsStore } from "@/stores/appStores"
import { useAutosaveWarning } from "@/stores/useAutosaveWarning"
import { useToastLifecycle } from "@/stores/useToastLifecycle"
import { FONT_ASSETS } from "@/theme/fonts"
import { ThemeProvider } from "@/theme/ThemeProvider"

export function App({ services }: { services: AppServices }) {
  const [stores] = useState(() => createAppStores(services))
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  const isLoadingData = useStore(stores.persistence, (state) => state.status === "loading")
  useEffect(() => {
    void stores.persistence.getState().loadStoredData()
    // The next launch retries after a failure.
    services.fileSharing.deleteSharedFiles().catch(() => undefined)
  }, [services, stores])
  // The splash screen stays up meanwhile. After a font error the system font is used.
  if (isLoadingData || (!areFontsLoaded && !fontError)) return null
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <LocalizedApp />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  )
}

function LocalizedApp() {
  const language = useSettingsStore((state) => state.language)
  const unitSystem = useSettingsStore((state) => state.unitSystem)
  const appearance = useSettingsStore((state) => state.appearance)
  const localization = useMemo(
    () => createLocalization(language, unitSystem),
    [language, unitSystem],
  )
  useToastLifecycle()
  useAutosaveWarning(localization.t)
  return (
    <LocalizationContext value={localization}>
      <ThemeProvider appearance={appearance}>
        <AppNavigator />
      </ThemeProvider>
    </LocalizationContext>
  )
}
