import InterLight from "@expo-google-fonts/inter/300Light/Inter_300Light.ttf"
import InterRegular from "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"
import InterSemiBold from "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"
import InterBold from "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf"

/** One family per weight, because Android does not select a loaded font by `fontWeight`. */
export const FONT_ASSETS = { InterLight, InterRegular, InterSemiBold, InterBold }

export type FontFamily = keyof typeof FONT_ASSETS
