import {
  CM_PER_INCH,
  getTarget,
  type HeightRange,
  type SleepPosition,
  type Target,
  TARGET_LIMITS,
} from "@loftline/fit-engine"
import type { PropsWithChildren } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Path } from "react-native-svg"

import { useLocalization } from "@/i18n/localization"
import { RADII, SPACING } from "@/theme/metrics"
import { usePalette } from "@/theme/ThemeProvider"

import { Column, Row } from "./Layout"
import { SpokenGroup } from "./SpokenGroup"
import { Text } from "./Text"

const SCALES = {
  metric: { labelIntervalCm: 3, ticksPerLabel: 6 },
  us: { labelIntervalCm: 2 * CM_PER_INCH, ticksPerLabel: 8 },
}
const TRACK_HEIGHT = 14
const AXIS_LABEL_WIDTH = 32

export interface RulerMarker {
  label: string
  heightCm: number
}

interface HeightRulerProps {
  targets: Target[]
  primaryPosition: SleepPosition
  markers?: RulerMarker[]
}

/** Every range and marker has its own track on one scale, so equal heights never overlap. */
export function HeightRuler({ targets, primaryPosition, markers = [] }: HeightRulerProps) {
  const { t, unitSystem, formatLength, formatRange, formatSpokenLength, formatSpokenRange } =
    useLocalization()
  const palette = usePalette()
  const { labelIntervalCm } = SCALES[unitSystem]
  const highestCm = Math.max(TARGET_LIMITS.maxCm, ...markers.map((marker) => marker.heightCm))
  const intervalCount = Math.ceil(highestCm / labelIntervalCm)
  const getPercentage = (cm: number) =>
    `${(100 * cm) / (intervalCount * labelIntervalCm)}%` as const
  const getBandStyle = ({ minCm, maxCm }: HeightRange, backgroundColor: string) => [
    styles.band,
    { backgroundColor, left: getPercentage(minCm), width: getPercentage(maxCm - minCm) },
  ]

  return (
    <Column gap="$md">
      {targets.map((target) => (
        <RulerTrack
          key={target.position}
          label={t(`common.position.${target.position}`)}
          value={formatRange(target)}
          spokenValue={formatSpokenRange(target)}
          preset="captionStrong"
        >
          <View style={getBandStyle(target, palette[target.position])} />
        </RulerTrack>
      ))}
      {markers.map(({ label, heightCm }) => (
        <RulerTrack
          key={label}
          label={label}
          value={formatLength(heightCm)}
          spokenValue={formatSpokenLength(heightCm)}
          preset="caption"
        >
          <View
            style={getBandStyle(
              getTarget(targets, primaryPosition),
              `${palette[primaryPosition]}47`,
            )}
          />
          <View
            style={[
              styles.band,
              styles.marker,
              { backgroundColor: palette.text, left: getPercentage(heightCm) },
            ]}
          />
        </RulerTrack>
      ))}
      <RulerAxis intervalCount={intervalCount} />
    </Column>
  )
}

interface RulerTrackProps {
  label: string
  value: string
  spokenValue: string
  preset: "caption" | "captionStrong"
}

function RulerTrack({
  label,
  value,
  spokenValue,
  preset,
  children,
}: PropsWithChildren<RulerTrackProps>) {
  return (
    <SpokenGroup label={`${label}: ${spokenValue}`}>
      <Row columnGap="$md" flexWrap="wrap" alignItems="flex-end">
        <Text preset={preset} flexGrow={1} flexBasis="50%">
          {label}
        </Text>
        <Text preset={preset}>{value}</Text>
      </Row>
      <View style={styles.track}>
        <View style={{ backgroundColor: usePalette().divider, height: 2 }} />
        {children}
      </View>
    </SpokenGroup>
  )
}

function RulerAxis({ intervalCount }: { intervalCount: number }) {
  const { unitSystem, formatLengthValue } = useLocalization()
  const { labelIntervalCm, ticksPerLabel } = SCALES[unitSystem]
  const tickCount = intervalCount * ticksPerLabel
  const tickPath = Array.from(
    { length: tickCount + 1 },
    (_, index) => `M${(300 * index) / tickCount} 0v${index % ticksPerLabel === 0 ? 10 : 5}`,
  ).join("")
  return (
    <View aria-hidden>
      <Svg width="100%" height={10} viewBox="-0.5 0 301 10" preserveAspectRatio="none">
        <Path d={tickPath} stroke={usePalette().outline} />
      </Svg>
      <Row justifyContent="space-between" marginHorizontal={-AXIS_LABEL_WIDTH / 2}>
        {Array.from({ length: intervalCount + 1 }, (_, index) => (
          <Text
            key={index}
            preset="caption"
            fontSize={12}
            maxFontSizeMultiplier={2}
            textAlign="center"
            width={AXIS_LABEL_WIDTH}
          >
            {formatLengthValue(index * labelIntervalCm)}
          </Text>
        ))}
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: TRACK_HEIGHT, justifyContent: "center", marginTop: SPACING.xs },
  band: { borderRadius: RADII.pill, height: TRACK_HEIGHT, minWidth: 4, position: "absolute" },
  marker: { marginLeft: -2 },
})
