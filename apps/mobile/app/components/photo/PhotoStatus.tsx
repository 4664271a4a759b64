import { PROBLEM_REASONS } from "@loftline/photo-engine"
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle"
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle"
import { View } from "react-native"

import { useLocalization } from "@/i18n/localization"
import { usePalette } from "@/theme/ThemeProvider"
import { useAnnouncement } from "@/utils/useAnnouncement"

import type { PhotoSlot } from "./usePhotoSlot"
import { Column } from "../Layout"
import { Text } from "../Text"

/** The share of the bar that stands for decoding and model loading. */
const INITIAL_PERCENTAGE = 10

function AnalysisProgress({ label, fraction }: { label: string; fraction: number }) {
  useAnnouncement(label)
  const percentage = Math.round(INITIAL_PERCENTAGE + (100 - INITIAL_PERCENTAGE) * fraction)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <Text preset="secondary">{label}</Text>
      <Column backgroundColor="$divider" borderRadius="$pill" marginTop="$sm" overflow="hidden">
        <Column backgroundColor="$text" height={4} width={`${percentage}%`} />
      </Column>
    </View>
  )
}

function Verdict({
  title,
  detail,
  isPassed,
}: {
  title: string
  detail: string
  isPassed?: boolean
}) {
  const palette = usePalette()
  useAnnouncement(`${title}. ${detail}`)
  const VerdictIcon = isPassed ? CheckCircleIcon : WarningCircleIcon
  const color = isPassed ? "text" : "error"
  return (
    <Column role={isPassed ? "status" : "alert"} gap="$xs">
      <VerdictIcon color={palette[color]} size={24} weight={isPassed ? "fill" : "regular"} />
      <Text preset="strong" color={`$${color}`}>
        {title}
      </Text>
      <Text preset="caption">{detail}</Text>
    </Column>
  )
}

export function PhotoStatus({ slot: { view, state, problem } }: { slot: PhotoSlot }) {
  const { t } = useLocalization()
  switch (state.status) {
    case "empty":
      return <Text>{t(`photo.instruction.${view}`)}</Text>
    case "error":
      return <Verdict title={t("photo.errorTitle")} detail={t(`photo.error.${state.error}`)} />
    case "analyzed":
      return problem ? (
        <Verdict
          title={t(`photo.reason.${PROBLEM_REASONS[problem]}`)}
          detail={t(`photo.tip.${problem}`)}
        />
      ) : (
        <Verdict isPassed title={t("photo.passed")} detail={t(`photo.passedDetail.${view}`)} />
      )
    default:
      return (
        <AnalysisProgress
          label={t(`photo.progress.${state.status}`)}
          fraction={"progress" in state ? state.progress : 0}
        />
      )
  }
}
