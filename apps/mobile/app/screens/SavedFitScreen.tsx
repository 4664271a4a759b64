import { isAssessmentPaused } from "@loftline/fit-engine"

import { PausedNotice } from "@/components/assessment/PausedNotice"
import { Button } from "@/components/Button"
import { DeferredContent } from "@/components/DeferredContent"
import { FollowUpsSection } from "@/components/followUps/FollowUpsSection"
import { AnswersSection } from "@/components/results/AnswersSection"
import { Disclaimer } from "@/components/results/Disclaimer"
import { EstimateHero } from "@/components/results/EstimateHero"
import { FitToolsSection } from "@/components/results/FitToolsSection"
import { MatchesSection } from "@/components/results/MatchesSection"
import { MethodSection } from "@/components/results/MethodSection"
import { RangesSection } from "@/components/results/RangesSection"
import { FitActionsSection } from "@/components/savedFits/FitActionsSection"
import { FitHeading } from "@/components/savedFits/FitHeading"
import { Screen } from "@/components/Screen"
import { useLocalization } from "@/i18n/localization"
import type { ScreenProps } from "@/navigators/routes"
import { useFollowUps, useSavedFit } from "@/stores/appStores"

export function SavedFitScreen({ navigation, route }: ScreenProps<"SavedFit">) {
  const { fitId } = route.params
  const { t } = useLocalization()
  const fit = useSavedFit(fitId)
  const followUps = useFollowUps(fitId)
  if (!fit) return <Screen title={t("savedFits.fitTitle")} />
  const isPaused = isAssessmentPaused(fit.assessment)

  return (
    <Screen
      title={t("savedFits.fitTitle")}
      scrollResetKey={followUps}
      footer={
        <Button
          label={t("followUps.add")}
          onPress={() => navigation.navigate("FollowUp", { fitId })}
        />
      }
    >
      <FitHeading fit={fit} />
      {isPaused && <PausedNotice />}
      <EstimateHero snapshot={fit} />
      <FollowUpsSection fit={fit} />
      <RangesSection snapshot={fit} />
      <DeferredContent>
        <FitToolsSection snapshot={fit} fitId={fitId} />
        <FitActionsSection fit={fit} />
        {!isPaused && <MatchesSection snapshot={fit} />}
        <MethodSection snapshot={fit} />
        <AnswersSection assessment={fit.assessment} />
        <Disclaimer />
      </DeferredContent>
    </Screen>
  )
}
