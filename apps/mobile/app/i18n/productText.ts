import type { Fill, Material, Product } from "@loftline/fit-engine"

import type { Localization } from "./localization"

export function formatProductName(
  product: Pick<Product, "brandLabel" | "modelName" | "variantLabel">,
  { language }: Localization,
): string {
  return `${product.brandLabel} ${product.modelName}, ${product.variantLabel[language]}`
}

export function formatMaterials(
  materials: readonly (Material | Fill)[],
  { t }: Localization,
): string {
  return materials
    .map((material) => t(`common.material.${material}`))
    .map((name, index) => (index === 0 ? name : name.toLowerCase()))
    .join(", ")
}

export function formatLoft(product: Product, { t, formatLength }: Localization): string {
  const value = formatLength(product.loftCm)
  return product.loftConfirmed ? value : t("product.unconfirmed", { value })
}

export function formatFirmness({ firmness }: Product, { t }: Localization): string {
  return firmness === null ? t("product.notListed") : t(`product.firmnessLevel.${firmness}`)
}

/** An unknown cover may contain polyester, which matters only to those who avoid it. */
export function formatCoverWarning(
  product: Product,
  avoidMaterials: readonly Material[],
  { t }: Localization,
): string {
  return !product.coverKnown && avoidMaterials.includes("polyester")
    ? t("results.matches.coverUnknown")
    : ""
}

export function formatEstimatedHeight(product: Product, { t, formatLength }: Localization): string {
  return t("results.matches.estimatedHeight", { height: formatLength(product.compressedHeightCm) })
}

export function formatSpokenHeight(
  product: Product,
  { t, formatSpokenLength }: Localization,
): string {
  return t("results.matches.spokenHeight", {
    height: formatSpokenLength(product.compressedHeightCm),
  })
}
