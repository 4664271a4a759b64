import path from "node:path"

import sharp from "sharp"

import { PALETTES } from "../app/theme/colors"

const BRAND_DIRECTORY = path.join(__dirname, "../assets/brand")
const CANVAS_SIZE = 1024
// Keeps the mark inside the circle of 66/108 that every Android launcher mask preserves.
const ADAPTIVE_MARK_SIZE = 720

interface IconVariant {
  colors: { text: string; side: string }
  background?: string
  markSize?: number
}

const { light, dark } = PALETTES
const grayscale = { text: dark.text, side: dark.secondaryText }

const ICON_VARIANTS: Record<string, IconVariant> = {
  "icon-light": { colors: light, background: light.background },
  "icon-dark": { colors: dark },
  "icon-tinted": { colors: grayscale, background: "black" },
  "adaptive-foreground": { colors: light, markSize: ADAPTIVE_MARK_SIZE },
  "adaptive-monochrome": { colors: grayscale, markSize: ADAPTIVE_MARK_SIZE },
  "splash-light": { colors: light },
  "splash-dark": { colors: dark },
}

async function writeIcon(
  name: string,
  { colors, background, markSize = CANVAS_SIZE }: IconVariant,
) {
  const stylesheet = `.ruler { stroke: ${colors.text} } .pillow { fill: ${colors.side} }`
  const margin = (CANVAS_SIZE - markSize) / 2
  const image = sharp(path.join(BRAND_DIRECTORY, "mark.svg"), { svg: { stylesheet } }).resize(
    markSize,
  )
  // The App Store rejects a primary icon that has an alpha channel.
  if (background) image.flatten({ background })
  else
    image.extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: "transparent",
    })
  await image.toFile(path.join(BRAND_DIRECTORY, `${name}.png`))
}

for (const [name, variant] of Object.entries(ICON_VARIANTS)) void writeIcon(name, variant)
