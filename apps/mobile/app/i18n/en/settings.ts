export const settings = {
  title: "Settings",
  language: "Language",
  languageOption: { en: "English", es: "Español" },
  unitsHint: "Changes how values are shown, never the values themselves.",
  appearance: "Appearance",
  appearanceOption: { system: "System", light: "Light", dark: "Dark" },
  donate: "Donate",
  donateNote: "Optional. It unlocks nothing and never affects results.",
} as const
