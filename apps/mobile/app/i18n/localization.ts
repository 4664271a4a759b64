import type { Language, UnitSystem } from "@loftline/fit-engine"

import { createRequiredContext } from "@/utils/createRequiredContext"

import { createFormatters } from "./formatters"
import { createTranslator } from "./translate"

export function createLocalization(language: Language, unitSystem: UnitSystem) {
  const t = createTranslator(language)
  return { t, language, unitSystem, ...createFormatters(t, language, unitSystem) }
}

export type Localization = ReturnType<typeof createLocalization>

export const [LocalizationContext, useLocalization] =
  createRequiredContext<Localization>("LocalizationContext")
