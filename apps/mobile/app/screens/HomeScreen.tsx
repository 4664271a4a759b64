import { BookmarkSimpleIcon } from "phosphor-react-native/src/icons/BookmarkSimple"
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise"

import { useAssessmentStart } from "@/components/assessment/useAssessmentStart"
import { Button } from "@/components/Button"
import { HomeHeader } from "@/components/home/HomeHeader"
import { Introduction } from "@/components/home/Introduction"
import { RecentFit } from "@/components/home/RecentFit"
import { ActionRow, ListGroup } from "@/components/List"
import { Notice } from "@/components/Notice"
import { Screen } from "@/components/Screen"
import { UnreadableDataNotice } from "@/components/storage/UnreadableDataNotice"
import { useLocalization } from "@/i18n/localization"
import type { ScreenProps } from "@/navigators/routes"
import { useAssessmentStore, useSavedFitsStore } from "@/stores/appStores"

export function HomeScreen({ navigation }: ScreenProps<"Home">) {
  const { t } = useLocalization()
  const recentFit = useSavedFitsStore((state) => state.fits[0])
  const isEmpty = useSavedFitsStore((state) => state.fits.length === 0 && !state.isLoading)
  const hasUnfinishedAssessment = useAssessmentStore((state) => state.isUnfinished)
  const { requestStart, resumeAssessment, confirmationDialog } = useAssessmentStart()

  return (
    <Screen
      header={<HomeHeader />}
      footer={
        <>
          <Button label={t("home.newAssessment")} onPress={requestStart} />
          <Button
            variant="secondary"
            label={t("savedFits.title")}
            onPress={() => navigation.navigate("SavedFits")}
          />
        </>
      }
    >
      {hasUnfinishedAssessment && (
        <ListGroup>
          <ActionRow
            icon={ClockCounterClockwiseIcon}
            title={t("assessment.unfinished.resume")}
            subtitle={t("assessment.unfinished.resumeHint")}
            onPress={resumeAssessment}
          />
        </ListGroup>
      )}
      {recentFit && <RecentFit fit={recentFit} />}
      <UnreadableDataNotice />
      {!recentFit && <Introduction />}
      {isEmpty && (
        <Notice
          icon={BookmarkSimpleIcon}
          title={t("savedFits.emptyTitle")}
          message={t("savedFits.emptyBody")}
        />
      )}
      {confirmationDialog}
    </Screen>
  )
}
