import { getTarget, isAssessmentPaused, type SavedFit } from "@loftline/fit-engine"

import { useLocalization } from "@/i18n/localization"
import { formatFitName } from "@/i18n/savedFitText"
import { useFollowUps } from "@/stores/appStores"

/** The text that identifies a fit on Home, in the list and on its own screen. */
export function useFitSummary(fit: SavedFit) {
  const localization = useLocalization()
  const { t, formatBodyHeight, formatDate, formatSpokenRange } = localization
  const followUpCount = useFollowUps(fit.id).length
  const name = formatFitName(fit, localization)
  const target = getTarget(fit.result.targets, fit.assessment.primaryPosition)
  const details = [
    // Two sleepers who share a phone and a mattress can have the same default name.
    t("savedFits.bodyHeight", { height: formatBodyHeight(fit.assessment.heightCm) }),
    t("savedFits.savedOn", { date: formatDate(fit.savedAt) }),
    followUpCount > 0 && t("followUps.count", { count: followUpCount }),
    isAssessmentPaused(fit.assessment) && t("savedFits.paused"),
  ].filter(Boolean)
  const spokenRange = `${t(`common.position.${target.position}`)}: ${formatSpokenRange(target)}`
  return {
    name,
    target,
    caption: details.join(" · "),
    spokenLabel: [name, spokenRange, ...details].join(". "),
  }
}
