import { LinearGradient } from "expo-linear-gradient"
import type { PropsWithChildren, ReactNode } from "react"
import { StyleSheet } from "react-native"

import type { Palette } from "@/theme/colors"
import { usePalette } from "@/theme/ThemeProvider"

import { Card, Row } from "./Layout"
import { SpokenGroup } from "./SpokenGroup"
import { Text } from "./Text"

interface HeroCardProps {
  label: string
  value: string
  unit: string
  spokenValue: string
  tint: Exclude<keyof Palette, "scrim">
  illustration?: ReactNode
}

export function HeroCard({
  label,
  value,
  unit,
  spokenValue,
  tint,
  illustration,
  children,
}: PropsWithChildren<HeroCardProps>) {
  const color = usePalette()[tint]
  return (
    <Card gap="$sm" zIndex={0}>
      <LinearGradient
        colors={[`${color}29`, `${color}00`]}
        style={[StyleSheet.absoluteFill, { zIndex: -1 }]}
      />
      <SpokenGroup label={`${label}: ${spokenValue}`}>
        <Row gap="$md" justifyContent="space-between" paddingBottom="$xs">
          <Text preset="label" color="$text">
            {label}
          </Text>
          {illustration}
        </Row>
        <Text preset="hero" maxFontSizeMultiplier={2}>
          {value}
          <Text
            preset="secondary"
            fontSize={20}
            lineHeight={52}
            letterSpacing={0}
          >{` ${unit}`}</Text>
        </Text>
      </SpokenGroup>
      {children}
    </Card>
  )
}
