import type { Language } from "@loftline/fit-engine"
import { I18n } from "i18n-js"

import { en } from "./en"
import { es } from "./es"
import type { KeyPath, PlaceholderArguments } from "./types"

export type TranslationKey = KeyPath<typeof en>

export type Translate = <Key extends TranslationKey>(
  key: Key,
  ...values: PlaceholderArguments<typeof en, Key>
) => string

export function createTranslator(language: Language): Translate {
  const i18n = new I18n({ en, es }, { locale: language })
  // The default interpolation rescans inserted values, which would alter a fit named "%{date}".
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]))
  return (key, ...[values]) => i18n.t(key, values)
}
