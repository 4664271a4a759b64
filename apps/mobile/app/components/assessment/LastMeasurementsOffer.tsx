import type { Measurements } from "@loftline/fit-engine"
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise"
import { useState } from "react"

import { useLocalization } from "@/i18n/localization"
import { useAppStores } from "@/stores/appStores"

import { Button } from "../Button"

/** The phone may be shared, so the profile is offered but neither displayed nor prefilled. */
export function LastMeasurementsOffer({ onAccept }: { onAccept(values: Measurements): void }) {
  const { t } = useLocalization()
  const stores = useAppStores()
  // Decided on mount, so that the fields do not move while the user types.
  const [offeredProfile, setOfferedProfile] = useState(() =>
    stores.assessment.getState().draft.heightCm === null ? stores.profile.getState().profile : null,
  )
  if (!offeredProfile) return null
  const { heightCm, weightKg, headCircCm } = offeredProfile

  function handleAccept() {
    onAccept({ heightCm, weightKg, headCircCm })
    setOfferedProfile(null)
  }

  return (
    <Button
      variant="secondary"
      icon={ClockCounterClockwiseIcon}
      label={t("assessment.measurements.useLast")}
      onPress={handleAccept}
    />
  )
}
