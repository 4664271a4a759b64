import { createFont, createTamagui, createTokens } from "@tamagui/core"

import { PALETTES } from "./colors"
import type { FontFamily } from "./fonts"
import { CONTROL_HEIGHT, RADII, SPACING } from "./metrics"

const createInterFont = (family: FontFamily) => createFont({ family, size: { true: 16 } })

export const tamaguiConfig = createTamagui({
  tokens: createTokens({
    space: { ...SPACING, true: SPACING.lg },
    size: { true: CONTROL_HEIGHT },
    radius: RADII,
  }),
  themes: PALETTES,
  fonts: {
    body: createInterFont("InterRegular"),
    thin: createInterFont("InterLight"),
    semiBold: createInterFont("InterSemiBold"),
    bold: createInterFont("InterBold"),
  },
  settings: {
    defaultFont: "body",
    disableSSR: true,
    styleCompat: "react-native",
    defaultPosition: "relative",
  },
})

type AppTamaguiConfig = typeof tamaguiConfig

declare module "@tamagui/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
