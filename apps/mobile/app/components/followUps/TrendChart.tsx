import {
  COMFORT_LEVELS,
  computeMeanRating,
  type FollowUp,
  roundToStep,
  STIFFNESS_LEVELS,
  type TrendMetric,
  type TrendPoint,
} from "@loftline/fit-engine"
import Svg, { Circle, Line } from "react-native-svg"

import { useLocalization } from "@/i18n/localization"
import type { Palette } from "@/theme/colors"
import { usePalette } from "@/theme/ThemeProvider"

import { Column, Row } from "../Layout"
import { SpokenGroup } from "../SpokenGroup"
import { Text } from "../Text"

const LEVELS = { comfort: COMFORT_LEVELS, stiffness: STIFFNESS_LEVELS }

interface TrendChartProps {
  metric: TrendMetric
  points: TrendPoint[]
  followUps: FollowUp[]
  earliest: FollowUp
  latest: FollowUp
  tint: keyof Palette
}

export function TrendChart({ metric, points, followUps, earliest, latest, tint }: TrendChartProps) {
  const { t, formatDate, formatNumber } = useLocalization()
  const palette = usePalette()
  const min = Math.min(...LEVELS[metric])
  const max = Math.max(...LEVELS[metric])
  // Percentages follow the card's size without a layout pass. The margins hold the dots.
  const getY = (level: number) => `${88 - (76 * (level - min)) / (max - min)}%`
  const coordinates = points.map((point) => ({
    x: `${3 + 94 * point.timeFraction}%`,
    y: getY(point[metric]),
  }))
  const title = t(`followUps.${metric}.label`)
  const latestLevel =
    metric === "comfort"
      ? t(`followUps.comfort.level.${latest.comfort}`)
      : t(`followUps.stiffness.level.${latest.stiffness}`)
  const description = t("followUps.trend.description", {
    metric: title,
    min,
    max,
    first: earliest[metric],
    firstDate: formatDate(earliest.date),
    last: latest[metric],
    lastDate: formatDate(latest.date),
    mean: formatNumber(roundToStep(computeMeanRating(followUps, metric), 0.1)),
  })

  return (
    <SpokenGroup role="img" label={description}>
      <Row columnGap="$md" flexWrap="wrap" justifyContent="space-between">
        <Text preset="captionStrong">{title}</Text>
        <Text preset="caption">{t("followUps.trend.latest", { level: latestLevel })}</Text>
      </Row>
      <Row alignItems="stretch" gap="$sm" minHeight={84} paddingTop="$xs">
        <Column justifyContent="space-between">
          <Text preset="caption" fontSize={12}>
            {max}
          </Text>
          <Text preset="caption" fontSize={12}>
            {min}
          </Text>
        </Column>
        <Column flex={1}>
          <Svg width="100%" height="100%" style={{ position: "absolute" }}>
            {LEVELS[metric].map((level) => (
              <Line
                key={level}
                x1="0%"
                x2="100%"
                y1={getY(level)}
                y2={getY(level)}
                stroke={palette.divider}
              />
            ))}
            {coordinates.slice(1).map(({ x, y }, index) => (
              <Line
                key={x}
                x1={coordinates[index]?.x}
                y1={coordinates[index]?.y}
                x2={x}
                y2={y}
                stroke={palette[tint]}
                strokeWidth={2}
              />
            ))}
            {coordinates.map(({ x, y }, index) => (
              <Circle
                key={x}
                cx={x}
                cy={y}
                r={index === coordinates.length - 1 ? 5 : 2.5}
                fill={palette[tint]}
              />
            ))}
          </Svg>
        </Column>
      </Row>
    </SpokenGroup>
  )
}
