import type { HeightRange, Language, Match, Material, PillowFirmness } from "../types"
import { getPublishedRange } from "./compression"
import type { FactSource, Fill, PublishedLoft, SourcedModel, SourcedVariant } from "./types"

/** One variant joined with its model and reduced to the fields that the app displays. */
export interface Product {
  variantId: string
  brandLabel: string
  modelName: string
  variantLabel: Record<Language, string>
  manufacturerUrl: string
  urlKind: SourcedModel["urlKind"]
  urlLanguage?: SourcedModel["urlLanguage"]
  compressedHeightCm: number
  loftCm: number
  loftKind: PublishedLoft["kind"]
  publishedLoftRange: HeightRange
  loftConfirmed: boolean
  /** `null` when no source lists it. */
  firmness: PillowFirmness | null
  fill: Fill
  materials: Material[]
  coverKnown: boolean
  adjustable: boolean
  affiliate: boolean
  specCheckedOn: string
  source: Pick<FactSource, "kind" | "date">
}

export function createProduct(model: SourcedModel, variant: SourcedVariant): Product {
  const { kind, date } =
    variant.loftSources.find((source) => source.kind === "manufacturer") ?? variant.loftSources[0]
  return {
    variantId: variant.id,
    brandLabel: model.brandLabel,
    modelName: model.name,
    variantLabel: { en: variant.label, es: variant.labelEs },
    manufacturerUrl: model.manufacturerUrl,
    urlKind: model.urlKind,
    urlLanguage: model.urlLanguage,
    compressedHeightCm: variant.compressedHeightCm,
    loftCm: variant.loftCm,
    loftKind: variant.publishedLoft.kind,
    publishedLoftRange: getPublishedRange(variant.publishedLoft),
    loftConfirmed: variant.loftConfidence !== "low",
    firmness: variant.firmnessLabel === null ? null : variant.firmness,
    fill: variant.fill,
    materials: variant.materials,
    coverKnown: model.coverKnown,
    adjustable: variant.adjustable,
    affiliate: variant.affiliate,
    specCheckedOn: variant.specCheckedOn,
    source: { kind, date },
  }
}

export function listProducts(catalog: readonly SourcedModel[]): Product[] {
  return catalog.flatMap((model) => model.variants.map((variant) => createProduct(model, variant)))
}

export interface ProductMatch {
  match: Match
  product: Product
}

/** Pairs each match with its product, in the order of `matches`. */
export function joinMatches(
  matches: readonly Match[],
  products: readonly Product[],
): ProductMatch[] {
  const productsById = new Map(products.map((product) => [product.variantId, product]))
  return matches.flatMap((match) => {
    const product = productsById.get(match.variantId)
    return product ? { match, product } : []
  })
}
