import { type Assessment, isDraftAnswered, type PhotoMeasures } from "@loftline/fit-engine"
import { combinePhotoAnalyses, type PhotoEstimate } from "@loftline/photo-engine"
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple"

import { Button } from "@/components/Button"
import { Notice } from "@/components/Notice"
import { FramingGuide } from "@/components/photo/FramingGuide"
import { PhotoEstimates } from "@/components/photo/PhotoEstimates"
import { PhotoSlotCard } from "@/components/photo/PhotoSlotCard"
import { usePhotoSlot } from "@/components/photo/usePhotoSlot"
import { Screen } from "@/components/Screen"
import { useLocalization } from "@/i18n/localization"
import type { ScreenProps } from "@/navigators/routes"
import { useAssessmentStore, useToastStore } from "@/stores/appStores"

function PhotoCheck({
  assessment,
  onFinish,
}: {
  assessment: Assessment
  onFinish(photoMeasures: PhotoMeasures | null): void
}) {
  const { t } = useLocalization()
  const showToast = useToastStore((state) => state.showToast)
  const { heightCm, photoMeasures: earlierMeasures } = assessment
  const front = usePhotoSlot("front", heightCm)
  const side = usePhotoSlot("side", heightCm)
  const estimate =
    front.passedAnalysis &&
    side.passedAnalysis &&
    combinePhotoAnalyses(front.passedAnalysis, side.passedAnalysis, heightCm)

  function acceptEstimate(accepted: PhotoEstimate) {
    onFinish({ ...accepted, acceptedAt: new Date().toISOString() })
    showToast(t("photo.estimates.accepted"))
  }

  function discardEstimate() {
    front.clearPhoto()
    side.clearPhoto()
    showToast(t("photo.estimates.discarded"))
  }

  return (
    <Screen
      title={t("photo.title")}
      scrollResetKey={estimate !== null}
      footer={
        <>
          {estimate && (
            <Button label={t("photo.estimates.accept")} onPress={() => acceptEstimate(estimate)} />
          )}
          <Button
            variant={estimate ? "plain" : "secondary"}
            label={t("photo.skip")}
            onPress={() => onFinish(null)}
          />
        </>
      }
    >
      {estimate ? (
        <PhotoEstimates assessment={assessment} estimate={estimate} onDiscard={discardEstimate} />
      ) : (
        <>
          {earlierMeasures && (
            <Notice message={t("photo.earlier.notice")}>
              <Button
                variant="secondary"
                label={t("photo.earlier.keep")}
                onPress={() => onFinish(earlierMeasures)}
              />
            </Notice>
          )}
          <Notice
            icon={LockSimpleIcon}
            title={t("photo.consent.title")}
            message={t("photo.consent.body")}
          />
          <FramingGuide />
        </>
      )}
      <PhotoSlotCard slot={front} />
      <PhotoSlotCard slot={side} />
    </Screen>
  )
}

export function PhotoCheckScreen({ navigation }: ScreenProps<"PhotoCheck">) {
  const { t } = useLocalization()
  const draft = useAssessmentStore((state) => state.draft)
  const updateDraft = useAssessmentStore((state) => state.updateDraft)

  function finishCheck(photoMeasures: PhotoMeasures | null) {
    updateDraft({ photoMeasures })
    const measurementsParams = navigation.getState().routes.at(-2)?.params
    // An edited step lies directly above Results.
    if (measurementsParams && "isEditing" in measurementsParams) navigation.pop(2)
    else navigation.replace("Preferences")
  }

  // Sleep positions are chosen after this step, and photos affect only the side target.
  const assessment = { ...draft, primaryPosition: "side" as const }
  if (isDraftAnswered(assessment))
    return <PhotoCheck assessment={assessment} onFinish={finishCheck} />
  return (
    <Screen
      title={t("photo.title")}
      footer={<Button variant="secondary" label={t("photo.skip")} onPress={navigation.goBack} />}
    >
      <Notice
        tone="alert"
        title={t("photo.heightRequired.title")}
        message={t("photo.heightRequired.body")}
      />
    </Screen>
  )
}
