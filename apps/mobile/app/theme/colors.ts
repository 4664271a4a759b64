export const APPEARANCE_PREFERENCES = ["system", "light", "dark"] as const
export type AppearancePreference = (typeof APPEARANCE_PREFERENCES)[number]

const light = {
  background: "#FFFFFF",
  card: "#F2F2F7",
  raised: "#EBEBF0",
  divider: "#DEDEE3",
  /** Control outlines: 3:1 or more against every surface. */
  outline: "#85858B",
  text: "#1D1D1F",
  secondaryText: "#636368",
  side: "#6B5BB8",
  back: "#387052",
  stomach: "#93591C",
  error: "#C03403",
  scrim: "#00000099",
}

export type Palette = typeof light

const dark: Palette = {
  background: "#121212",
  card: "#181818",
  raised: "#1F1F1F",
  divider: "#2E2E2E",
  outline: "#707070",
  text: "#FFFFFF",
  secondaryText: "#B3B3B3",
  side: "#9887C4",
  back: "#5DA47A",
  stomach: "#C58642",
  error: "#F3727F",
  scrim: "#000000B3",
}

export const PALETTES = { light, dark }
