import { type FitSnapshot, isAssessmentPaused, joinMatches } from "@loftline/fit-engine"
import { ColumnsIcon } from "phosphor-react-native/src/icons/Columns"
import { ExportIcon } from "phosphor-react-native/src/icons/Export"
import { RulerIcon } from "phosphor-react-native/src/icons/Ruler"

import { useLocalization } from "@/i18n/localization"
import { formatFitSummary } from "@/i18n/summaryText"
import { useAppNavigation } from "@/navigators/routes"
import { useServices } from "@/services/servicesContext"
import { useToastStore } from "@/stores/appStores"

import { ActionRow, ListGroup } from "../List"
import { Section } from "../Section"

/** `fitId` is set when `snapshot` is a saved fit. A paused assessment gets no tools. */
export function FitToolsSection({ snapshot, fitId }: { snapshot: FitSnapshot; fitId?: string }) {
  const navigation = useAppNavigation()
  const localization = useLocalization()
  const { t } = localization
  const { shareText } = useServices()
  const showToast = useToastStore((state) => state.showToast)
  if (isAssessmentPaused(snapshot.assessment)) return null
  const entries = joinMatches(snapshot.result.matches, snapshot.products)

  function shareSummary() {
    shareText(formatFitSummary(snapshot, localization)).catch(() =>
      showToast(t("fitTools.summary.failed"), "error"),
    )
  }

  return (
    <Section title={t("fitTools.title")}>
      <ListGroup>
        <ActionRow
          icon={RulerIcon}
          title={t("fitTools.check.title")}
          subtitle={t("fitTools.check.subtitle")}
          onPress={() => navigation.navigate("PillowCheck", { snapshot, fitId })}
        />
        {entries.length > 1 && (
          <ActionRow
            icon={ColumnsIcon}
            title={t("fitTools.compare.pickerTitle")}
            subtitle={t("fitTools.compare.subtitle")}
            onPress={() => navigation.navigate("ComparePicker", { snapshot, entries })}
          />
        )}
        <ActionRow
          icon={ExportIcon}
          title={t("fitTools.summary.title")}
          subtitle={t("fitTools.summary.subtitle")}
          onPress={shareSummary}
        />
      </ListGroup>
    </Section>
  )
}
