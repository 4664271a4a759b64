import { getDisplayScore, type SleepPosition } from "@loftline/fit-engine"
import { StyleSheet } from "react-native"
import Svg, { Circle } from "react-native-svg"

import { useLocalization } from "@/i18n/localization"
import { usePalette } from "@/theme/ThemeProvider"

import { SpokenGroup } from "./SpokenGroup"
import { Text } from "./Text"

const SIZE = 52
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 2, fill: "none", strokeWidth: 4 }
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r

export function ScoreRing({ score, position }: { score: number; position: SleepPosition }) {
  const { t } = useLocalization()
  const palette = usePalette()
  const displayScore = getDisplayScore(score)
  return (
    <SpokenGroup
      role="img"
      label={t("results.matches.score", { score: displayScore })}
      style={styles.frame}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`} style={styles.ring}>
        <Circle {...CIRCLE} stroke={palette.divider} />
        {displayScore > 0 && (
          <Circle
            {...CIRCLE}
            stroke={palette[position]}
            strokeDasharray={[(CIRCUMFERENCE * displayScore) / 100, CIRCUMFERENCE]}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <Text preset="captionStrong" paddingHorizontal="$md">
        {displayScore}
      </Text>
    </SpokenGroup>
  )
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    aspectRatio: 1,
    justifyContent: "center",
    minHeight: SIZE,
    minWidth: SIZE,
  },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
})
