import { TamaguiProvider, Theme } from "@tamagui/core"
import { StatusBar } from "expo-status-bar"
import type { PropsWithChildren } from "react"
import { useColorScheme } from "react-native"

import { createRequiredContext } from "@/utils/createRequiredContext"

import { type AppearancePreference, type Palette, PALETTES } from "./colors"
import { tamaguiConfig } from "./tamaguiConfig"

const [ThemeNameContext, useThemeName] =
  createRequiredContext<keyof typeof PALETTES>("ThemeNameContext")

export { useThemeName }

/** Raw colour values, for SVG and native props that cannot take a Tamagui token. */
export function usePalette(): Palette {
  return PALETTES[useThemeName()]
}

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: AppearancePreference }>) {
  const systemThemeName = useColorScheme() === "dark" ? "dark" : "light"
  const themeName = appearance === "system" ? systemThemeName : appearance
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      <StatusBar style={themeName === "dark" ? "light" : "dark"} />
      <ThemeNameContext value={themeName}>
        <Theme name={themeName}>{children}</Theme>
      </ThemeNameContext>
    </TamaguiProvider>
  )
}
