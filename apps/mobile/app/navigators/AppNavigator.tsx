import { DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { hide as hideSplashScreen } from "expo-splash-screen"
import { useReducedMotion } from "react-native-reanimated"

import { ErrorBoundary } from "@/components/ErrorBoundary"
import { AboutScreen } from "@/screens/AboutScreen"
import { AccountScreen } from "@/screens/AccountScreen"
import { AllMatchesScreen } from "@/screens/AllMatchesScreen"
import { CloudResultsScreen } from "@/screens/CloudResultsScreen"
import { ComparePickerScreen } from "@/screens/ComparePickerScreen"
import { CompareScreen } from "@/screens/CompareScreen"
import { ErrorScreen } from "@/screens/ErrorScreen"
import { FollowUpScreen } from "@/screens/FollowUpScreen"
import { FollowUpsScreen } from "@/screens/FollowUpsScreen"
import { HelpScreen } from "@/screens/HelpScreen"
import { HomeScreen } from "@/screens/HomeScreen"
import { LicenseScreen } from "@/screens/LicenseScreen"
import { MeasurementsScreen } from "@/screens/MeasurementsScreen"
import { PhotoCheckScreen } from "@/screens/PhotoCheckScreen"
import { PillowCheckScreen } from "@/screens/PillowCheckScreen"
import { PillowPickerScreen } from "@/screens/PillowPickerScreen"
import { PreferencesScreen } from "@/screens/PreferencesScreen"
import { ProductDetailScreen } from "@/screens/ProductDetailScreen"
import { ResultsScreen } from "@/screens/ResultsScreen"
import { SafetyAdviceScreen } from "@/screens/SafetyAdviceScreen"
import { SafetyScreen } from "@/screens/SafetyScreen"
import { SavedFitScreen } from "@/screens/SavedFitScreen"
import { SavedFitsScreen } from "@/screens/SavedFitsScreen"
import { SettingsScreen } from "@/screens/SettingsScreen"
import { StartupScreen } from "@/screens/StartupScreen"
import { usePersistenceStore } from "@/stores/appStores"
import { usePalette, useThemeName } from "@/theme/ThemeProvider"

import type { RouteParams } from "./routes"

const Stack = createNativeStackNavigator<RouteParams>()

export function AppNavigator() {
  const { background } = usePalette()
  const theme = {
    ...DefaultTheme,
    dark: useThemeName() === "dark",
    colors: { ...DefaultTheme.colors, background },
  }
  const animation = useReducedMotion() ? "none" : "default"
  const isDataReady = usePersistenceStore((state) => state.status === "ready")
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator
        screenOptions={{ animation, headerShown: false }}
        screenLayout={({ children }) => (
          <ErrorBoundary fallback={<ErrorScreen />}>{children}</ErrorBoundary>
        )}
      >
        {/* The first screen is the initial route, and removing it resets the stack to Home. */}
        {!isDataReady && <Stack.Screen name="Startup" component={StartupScreen} />}
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Safety" component={SafetyScreen} />
        <Stack.Screen name="SafetyAdvice" component={SafetyAdviceScreen} />
        <Stack.Screen name="Measurements" component={MeasurementsScreen} />
        <Stack.Screen name="Preferences" component={PreferencesScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
        <Stack.Screen name="AllMatches" component={AllMatchesScreen} />
        <Stack.Screen name="ComparePicker" component={ComparePickerScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="PillowCheck" component={PillowCheckScreen} />
        <Stack.Screen name="SavedFits" component={SavedFitsScreen} />
        <Stack.Screen name="SavedFit" component={SavedFitScreen} />
        <Stack.Screen name="FollowUps" component={FollowUpsScreen} />
        <Stack.Screen name="FollowUp" component={FollowUpScreen} />
        <Stack.Screen name="PillowPicker" component={PillowPickerScreen} />
        <Stack.Screen name="PhotoCheck" component={PhotoCheckScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="CloudResults" component={CloudResultsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="License" component={LicenseScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
