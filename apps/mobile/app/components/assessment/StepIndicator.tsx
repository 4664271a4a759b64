import { useEffect } from "react"
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"

import { useLocalization } from "@/i18n/localization"
import { MOTION_DURATION_MS } from "@/theme/metrics"
import { usePalette } from "@/theme/ThemeProvider"

import { Column, Row } from "../Layout"
import { Text } from "../Text"

const STEP_COUNT = 3

export function StepIndicator({ step }: { step: number }) {
  const { t } = useLocalization()
  const palette = usePalette()
  const progress = useSharedValue(step - 1)
  const fillStyle = useAnimatedStyle(() => ({ width: `${(100 * progress.get()) / STEP_COUNT}%` }))
  // withTiming follows the system's reduced-motion setting by default.
  useEffect(
    () => progress.set(withTiming(step, { duration: MOTION_DURATION_MS })),
    [progress, step],
  )

  return (
    <Row gap="$md" paddingBottom="$md" paddingHorizontal="$xl">
      <Column flex={1} backgroundColor="$divider" borderRadius="$pill" overflow="hidden">
        <Animated.View style={[{ backgroundColor: palette.text, height: 4 }, fillStyle]} />
      </Column>
      <Text preset="label">{t("assessment.step", { step, total: STEP_COUNT })}</Text>
    </Row>
  )
}
