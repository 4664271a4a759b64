import type { Assessment, SavedFit, TriedPillow } from "@loftline/fit-engine"

import type { Localization } from "./localization"
import { formatProductName } from "./productText"

export function formatDefaultFitName(assessment: Assessment, { t }: Localization): string {
  return t("savedFits.defaultName", {
    sleeper: t(`savedFits.sleeper.${assessment.primaryPosition}`),
    mattress: t(`savedFits.mattress.${assessment.mattress}`),
  })
}

export function formatFitName(fit: SavedFit, localization: Localization): string {
  return fit.hasDefaultName ? formatDefaultFitName(fit.assessment, localization) : fit.name
}

/** The brand and model of a catalog pillow, without its variant, or the text that the user typed. */
export function formatPillowName({ product, freeText }: TriedPillow): string {
  return product ? `${product.brandLabel} ${product.modelName}` : (freeText ?? "")
}

export function formatFullPillowName(pillow: TriedPillow, localization: Localization): string {
  return pillow.product ? formatProductName(pillow.product, localization) : formatPillowName(pillow)
}
