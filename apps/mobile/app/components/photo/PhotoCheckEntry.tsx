import { CameraIcon } from "phosphor-react-native/src/icons/Camera"
import { TrashIcon } from "phosphor-react-native/src/icons/Trash"

import { useLocalization } from "@/i18n/localization"
import { useAssessmentStore, useToastStore } from "@/stores/appStores"

import { DimensionRows } from "./DimensionRows"
import { Column } from "../Layout"
import { ActionRow, ListGroup } from "../List"
import { Notice } from "../Notice"

export function PhotoCheckEntry({ onOpen }: { onOpen(): void }) {
  const { t } = useLocalization()
  const measures = useAssessmentStore((state) => state.draft.photoMeasures)
  const isInvalidated = useAssessmentStore((state) => state.arePhotoMeasuresInvalidated)
  const updateDraft = useAssessmentStore((state) => state.updateDraft)
  const showToast = useToastStore((state) => state.showToast)

  function removeMeasures() {
    updateDraft({ photoMeasures: null })
    showToast(t("photo.entry.removed"))
  }

  return (
    <Column gap="$md">
      {isInvalidated && <Notice tone="alert" message={t("photo.entry.invalidated")} />}
      <ListGroup>
        <ActionRow
          icon={CameraIcon}
          title={t("photo.title")}
          subtitle={t(measures ? "photo.entry.acceptedHint" : "photo.entry.hint")}
          onPress={onOpen}
        />
        {measures && <DimensionRows measures={measures} />}
        {measures && (
          <ActionRow
            destructive
            title={t("photo.entry.remove")}
            trailingIcon={TrashIcon}
            onPress={removeMeasures}
          />
        )}
      </ListGroup>
    </Column>
  )
}
