import type { SavedFit } from "@loftline/fit-engine"
import { BookmarkSimpleIcon } from "phosphor-react-native/src/icons/BookmarkSimple"
import { useState } from "react"

import { useAssessmentStart } from "@/components/assessment/useAssessmentStart"
import { Button } from "@/components/Button"
import { CardList } from "@/components/CardList"
import { EmptyState } from "@/components/EmptyState"
import { Column } from "@/components/Layout"
import { LoadingState } from "@/components/QueryStates"
import { DeleteFitDialog } from "@/components/savedFits/DeleteFitDialog"
import { FitCard } from "@/components/savedFits/FitCard"
import { RenameFitDialog } from "@/components/savedFits/RenameFitDialog"
import { Screen } from "@/components/Screen"
import { UnreadableDataNotice } from "@/components/storage/UnreadableDataNotice"
import { Text } from "@/components/Text"
import { useLocalization } from "@/i18n/localization"
import { useSavedFitsStore } from "@/stores/appStores"

export function SavedFitsScreen() {
  const { t } = useLocalization()
  const fits = useSavedFitsStore((state) => state.fits)
  const isLoading = useSavedFitsStore((state) => state.isLoading)
  const { requestStart, confirmationDialog } = useAssessmentStart()
  const [fitToRename, setFitToRename] = useState<SavedFit | null>(null)
  const [fitToDelete, setFitToDelete] = useState<SavedFit | null>(null)
  const closeDeleteDialog = () => setFitToDelete(null)

  return (
    <Screen title={t("savedFits.title")} scrollable={false}>
      <CardList
        data={fits}
        renderItem={({ item }) => (
          <FitCard fit={item} onRename={setFitToRename} onDelete={setFitToDelete} />
        )}
        ListHeaderComponent={
          <Column gap="$lg" paddingBottom="$lg">
            <UnreadableDataNotice />
            {fits.length > 0 || isLoading ? (
              <Text preset="caption">{t("savedFits.localOnly")}</Text>
            ) : (
              <EmptyState
                icon={BookmarkSimpleIcon}
                title={t("savedFits.emptyTitle")}
                message={t("savedFits.emptyBody")}
              >
                <Button label={t("home.newAssessment")} onPress={requestStart} />
              </EmptyState>
            )}
          </Column>
        }
        ListFooterComponent={isLoading ? <LoadingState label={t("savedFits.loading")} /> : null}
      />
      {fitToRename && <RenameFitDialog fit={fitToRename} onClose={() => setFitToRename(null)} />}
      {fitToDelete && (
        <DeleteFitDialog
          fit={fitToDelete}
          onDeleted={closeDeleteDialog}
          onDismiss={closeDeleteDialog}
        />
      )}
      {confirmationDialog}
    </Screen>
  )
}
