import { styled, Text as TamaguiText } from "@tamagui/core"
import type { FontVariant } from "react-native"

const TABULAR_FIGURES: FontVariant[] = ["tabular-nums"]

export const Text = styled(TamaguiText, {
  color: "$text",
  fontFamily: "$body",
  fontSize: 16,
  lineHeight: 24,
  flexShrink: 1,
  minWidth: 0,
  maxWidth: "100%",
  textAlign: "left",
  variants: {
    preset: {
      hero: {
        fontFamily: "$thin",
        fontSize: 44,
        lineHeight: 52,
        letterSpacing: -1.5,
        fontVariant: TABULAR_FIGURES,
      },
      headline: { fontFamily: "$thin", fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
      title: { fontFamily: "$semiBold", fontSize: 20, lineHeight: 28, letterSpacing: -0.3 },
      strong: { fontFamily: "$semiBold" },
      secondary: { color: "$secondaryText" },
      caption: { color: "$secondaryText", fontSize: 14, lineHeight: 20 },
      captionStrong: { fontFamily: "$semiBold", fontSize: 14, lineHeight: 20 },
      label: {
        color: "$secondaryText",
        fontFamily: "$bold",
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1.3,
        textTransform: "uppercase",
      },
    },
  } as const,
})
