import type {
  FitSnapshot,
  ProductMatch,
  SleepPosition,
  Target,
  TriedPillow,
} from "@loftline/fit-engine"
import { useNavigation } from "@react-navigation/native"
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack"

import type { LicenseId } from "@/config/licenses"

/** `isEditing` marks a step opened from Results, to which it returns. */
type StepParams = { isEditing: true } | undefined

type MatchListParams = { snapshot: FitSnapshot; entries: ProductMatch[] }

export type AssessmentStepRoute = "Safety" | "Measurements" | "Preferences"

export type RouteParams = Record<AssessmentStepRoute, StepParams> & {
  Startup: undefined
  Home: undefined
  SafetyAdvice: undefined
  Results: undefined
  ProductDetail: ProductMatch & { targets: Target[]; primaryPosition: SleepPosition }
  AllMatches: MatchListParams
  ComparePicker: MatchListParams
  Compare: MatchListParams
  /** Without `fitId`, `snapshot` is the current assessment's. */
  PillowCheck: { snapshot: FitSnapshot; fitId?: string }
  SavedFits: undefined
  SavedFit: { fitId: string }
  FollowUps: { fitId: string }
  /** Without `followUpId` it adds a follow-up. PillowPicker returns `pickedPillow`. */
  FollowUp: {
    fitId: string
    followUpId?: string
    pickedPillow?: TriedPillow
    measuredHeightCm?: number
  }
  PillowPicker: { fitId: string }
  PhotoCheck: undefined
  Account: undefined
  CloudResults: undefined
  Help: undefined
  Settings: undefined
  About: undefined
  License: { licenseId: LicenseId }
}

export type ScreenProps<Route extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Route
>

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>()
}
