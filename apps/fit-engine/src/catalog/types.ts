import type { CatalogModel, CatalogVariant } from "../types"

export const FILLS = [
  "memoryFoam",
  "foam",
  "latex",
  "gelGrid",
  "shreddedFoam",
  "shreddedLatex",
  "water",
  "polyester",
  "down",
  "feather",
  "buckwheat",
] as const
export const LOFT_KINDS = ["single", "contour", "range", "fillSetting"] as const
export const SOURCE_KINDS = ["manufacturer", "retailer", "review"] as const
export const URL_KINDS = ["product", "brand"] as const

export type Fill = (typeof FILLS)[number]

export interface PublishedLoft {
  values: number[]
  unit: "cm" | "in"
  kind: (typeof LOFT_KINDS)[number]
}

export interface FactSource {
  kind: (typeof SOURCE_KINDS)[number]
  location: string | null
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`; `null` for an undated source. */
  date: string | null
  caveat?: string
}

/** A catalog variant with its provenance and display fields. */
export interface SourcedVariant extends CatalogVariant {
  labelEs: string
  fill: Fill
  /** The source's wording; `null` means that `firmness` is the default of 3. */
  firmnessLabel: string | null
  publishedLoft: PublishedLoft
  loftConfidence: "high" | "medium" | "low"
  loftSources: [FactSource, ...FactSource[]]
}

export interface SourcedModel extends CatalogModel {
  urlKind: (typeof URL_KINDS)[number]
  /** The source that states `manufacturerUrl`; absent when none was recorded. */
  urlSource?: FactSource
  /** Set when the page is in neither English nor Spanish. */
  urlLanguage?: "zh"
  sourceMarket: string
  fillMaterials: string[]
  coverMaterials: string[] | null
  /** False unless the source names every fiber of the cover. */
  coverKnown: boolean
  variants: SourcedVariant[]
}
