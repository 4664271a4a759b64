export const SLEEP_POSITIONS = ["side", "back", "stomach"] as const
export const MATTRESS_FIRMNESSES = ["soft", "medium", "firm"] as const
export const ADJUSTABLE_PREFERENCES = ["want", "any", "avoid"] as const
export const SAFETY_QUESTIONS = ["numbness", "recentInjury", "headaches", "worsening"] as const
export const UNIT_SYSTEMS = ["metric", "us"] as const
export const LANGUAGES = ["en", "es"] as const
export const MATERIALS = [
  "memoryFoam",
  "latex",
  "down",
  "feather",
  "polyester",
  "buckwheat",
  "shreddedFoam",
] as const

export type SleepPosition = (typeof SLEEP_POSITIONS)[number]
export type MattressFirmness = (typeof MATTRESS_FIRMNESSES)[number]
export type AdjustablePreference = (typeof ADJUSTABLE_PREFERENCES)[number]
export type SafetyQuestion = (typeof SAFETY_QUESTIONS)[number]
export type UnitSystem = (typeof UNIT_SYSTEMS)[number]
export type Language = (typeof LANGUAGES)[number]
export type Material = (typeof MATERIALS)[number]
export type PillowFirmness = 1 | 2 | 3 | 4 | 5
export type SafetyAnswers = Record<SafetyQuestion, boolean>

export interface Measurements {
  heightCm: number
  weightKg: number | null
  headCircCm: number | null
}

/** The last measurements entered, with the units and language in which they were entered. */
export interface Profile extends Measurements {
  unitSystem: UnitSystem
  language: Language
}

export interface PhotoMeasures {
  shoulderBreadthCm: number
  headWidthCm: number
  confidence: number
  acceptedAt: string
}

export interface Assessment extends Measurements {
  id: string
  createdAt: string
  safety: SafetyAnswers
  state: "draft" | "paused" | "complete"
  positions: SleepPosition[]
  primaryPosition: SleepPosition
  mattress: MattressFirmness
  adjustablePref: AdjustablePreference
  avoidMaterials: Material[]
  photoMeasures: PhotoMeasures | null
}

export interface HeightRange {
  minCm: number
  maxCm: number
}

export interface Target extends HeightRange {
  position: SleepPosition
  midCm: number
}

export type RangeRelation = "inside" | "below" | "above"

/** Codes rather than text, so that a stored match follows the current language and units. */
export type ReasonCode =
  `${RangeRelation}:${SleepPosition}` | "adjustablePreferred" | "adjustableIntoRange"

export interface Match {
  variantId: string
  score: number
  reasons: ReasonCode[]
}

export interface FitResult {
  assessmentId: string
  targets: Target[]
  matches: Match[]
  engineVersion: string
}

export interface CatalogVariant {
  id: string
  label: string
  compressedHeightCm: number
  loftCm: number
  firmness: PillowFirmness
  materials: Material[]
  adjustable: boolean
  affiliate: boolean
  specCheckedOn: string
}

export interface CatalogModel {
  id: string
  brandLabel: string
  name: string
  manufacturerUrl: string
  variants: CatalogVariant[]
}
