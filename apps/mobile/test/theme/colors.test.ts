import { PALETTES } from "@/theme/colors"

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function computeContrast(...colors) {
  const luminances = colors.map((color) => computeLuminance(color) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

describe.each(Object.entries(PALETTES))("the %s palette", (_name, palette) => {
  test.each([
    ["text", 4.5],
    ["secondaryText", 4.5],
    ["side", 4.5],
    ["back", 4.5],
    ["stomach", 4.5],
    ["error", 4.5],
    ["outline", 3],
  ])("%s has a contrast of %s:1 on every surface", (token, minimumContrast) => {
    for (const surface of [palette.background, palette.card, palette.raised]) {
      expect(computeContrast(palette[token], surface)).toBeGreaterThanOrEqual(minimumContrast)
    }
  })
})
