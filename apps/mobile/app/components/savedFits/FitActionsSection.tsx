import type { SavedFit } from "@loftline/fit-engine"
import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise"
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple"
import { TrashIcon } from "phosphor-react-native/src/icons/Trash"
import { useState } from "react"

import { useLocalization } from "@/i18n/localization"
import { useAppNavigation } from "@/navigators/routes"

import { useAssessmentStart } from "../assessment/useAssessmentStart"
import { ActionRow, ListGroup } from "../List"
import { Section } from "../Section"
import { DeleteFitDialog } from "./DeleteFitDialog"
import { RenameFitDialog } from "./RenameFitDialog"

export function FitActionsSection({ fit }: { fit: SavedFit }) {
  const navigation = useAppNavigation()
  const { t } = useLocalization()
  const { requestStart, confirmationDialog } = useAssessmentStart(fit.assessment)
  const [openDialog, setOpenDialog] = useState<"rename" | "delete" | null>(null)
  const closeDialog = () => setOpenDialog(null)
  return (
    <Section title={t("savedFits.manage")}>
      <ListGroup>
        <ActionRow
          icon={ArrowCounterClockwiseIcon}
          title={t("savedFits.redo")}
          subtitle={t("savedFits.redoHint")}
          onPress={requestStart}
        />
        <ActionRow
          icon={PencilSimpleIcon}
          title={t("savedFits.rename.action")}
          onPress={() => setOpenDialog("rename")}
        />
        <ActionRow
          icon={TrashIcon}
          title={t("savedFits.delete.action")}
          destructive
          onPress={() => setOpenDialog("delete")}
        />
      </ListGroup>
      {confirmationDialog}
      {openDialog === "rename" && <RenameFitDialog fit={fit} onClose={closeDialog} />}
      {openDialog === "delete" && (
        <DeleteFitDialog fit={fit} onDeleted={navigation.goBack} onDismiss={closeDialog} />
      )}
    </Section>
  )
}
