import type { settings as english } from "../en/settings"
import type { Translation } from "../types"

export const settings: Translation<typeof english> = {
  title: "Configuración",
  language: "Idioma",
  languageOption: { en: "English", es: "Español" },
  unitsHint: "Cambia cómo se muestran las medidas, no su valor.",
  appearance: "Apariencia",
  appearanceOption: { system: "Sistema", light: "Clara", dark: "Oscura" },
  donate: "Donar",
  donateNote: "Es opcional. No desbloquea nada ni influye en los resultados.",
}
