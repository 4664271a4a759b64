import { COMFORT_LEVELS, type FollowUp, STIFFNESS_LEVELS } from "@loftline/fit-engine"
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple"
import { memo } from "react"

import { useLocalization } from "@/i18n/localization"
import { formatPillowName } from "@/i18n/savedFitText"
import { useAppNavigation } from "@/navigators/routes"
import { RADII } from "@/theme/metrics"
import { usePalette } from "@/theme/ThemeProvider"

import { Card, Column, Row } from "../Layout"
import { Text } from "../Text"
import { Touchable } from "../Touchable"
import { RatingMeter } from "./RatingMeter"

export const FollowUpCard = memo(function FollowUpCard({ followUp }: { followUp: FollowUp }) {
  const navigation = useAppNavigation()
  const { t, language, formatDate, formatLength } = useLocalization()
  const palette = usePalette()
  const { id, fitId, comfort, stiffness, heightFeedback, measuredHeightCm, note } = followUp
  const date = formatDate(followUp.date)
  const pillowName = formatPillowName(followUp)
  const variantLabel = followUp.product?.variantLabel[language]
  const heightSummary = [
    heightFeedback && t(`followUps.heightFeedback.option.${heightFeedback}`),
    measuredHeightCm &&
      t("followUps.measuredHeight.value", { height: formatLength(measuredHeightCm) }),
  ]
    .filter(Boolean)
    .join(" · ")
  const ratings = [
    {
      label: t("followUps.comfort.label"),
      levelLabel: t(`followUps.comfort.level.${comfort}`),
      level: comfort,
      maximumLevel: Math.max(...COMFORT_LEVELS),
    },
    {
      label: t("followUps.stiffness.label"),
      levelLabel: t(`followUps.stiffness.level.${stiffness}`),
      level: stiffness,
      maximumLevel: Math.max(...STIFFNESS_LEVELS),
    },
  ]
  const spokenRatings = ratings.map(
    ({ label, level, levelLabel }) => `${label}: ${level}, ${levelLabel}`,
  )

  return (
    <Touchable
      role="button"
      label={[date, pillowName, variantLabel, ...spokenRatings, heightSummary, note]
        .filter(Boolean)
        .join(". ")}
      accessibilityHint={t("followUps.editTitle")}
      testID="follow-up-card"
      onPress={() => navigation.navigate("FollowUp", { fitId, followUpId: id })}
      style={{ borderRadius: RADII.panel }}
    >
      <Card>
        <Row alignItems="flex-start" gap="$md">
          <Column flex={1} gap={2}>
            <Text preset="label">{date}</Text>
            <Text preset="strong">{pillowName}</Text>
            {variantLabel ? <Text preset="caption">{variantLabel}</Text> : null}
          </Column>
          <PencilSimpleIcon color={palette.secondaryText} size={18} />
        </Row>
        <Row alignItems="flex-end" columnGap="$lg" flexWrap="wrap" rowGap="$md">
          {ratings.map((rating) => (
            <RatingMeter key={rating.label} {...rating} />
          ))}
        </Row>
        {heightSummary ? <Text preset="captionStrong">{heightSummary}</Text> : null}
        {note.trim() ? <Text preset="caption">{note}</Text> : null}
      </Card>
    </Touchable>
  )
})
