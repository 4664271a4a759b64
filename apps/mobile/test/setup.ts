import "react-native-gesture-handler/jestSetup"

import { NativeModules } from "react-native"

// The date picker requires its Android modules at import.
for (const name of [
  "RNCDatePicker",
  "RNCTimePicker",
  "RNCMaterialDatePicker",
  "RNCMaterialTimePicker",
]) {
  NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() }
}

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
)
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}))
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"))
