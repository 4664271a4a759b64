import {
  bundledCatalog,
  countHiddenTies,
  type FitSnapshot,
  joinMatches,
  listProducts,
  rankCatalog,
} from "@loftline/fit-engine"

import { useLocalization } from "@/i18n/localization"
import { useAppNavigation } from "@/navigators/routes"

import { ActionRow, ListGroup } from "../List"

/** Ranks today's catalog, so it belongs on fresh results and never on a saved fit. */
export function AllMatchesRow({ snapshot }: { snapshot: FitSnapshot }) {
  const navigation = useAppNavigation()
  const { t } = useLocalization()
  const ranking = rankCatalog(snapshot.assessment, bundledCatalog)
  const shownCount = snapshot.result.matches.length
  if (ranking.length <= shownCount) return null
  const tieCount = countHiddenTies(ranking, shownCount)
  return (
    <ListGroup>
      <ActionRow
        title={t("fitTools.allMatches.open", { total: ranking.length })}
        subtitle={tieCount > 0 ? t("fitTools.allMatches.ties", { count: tieCount }) : undefined}
        onPress={() =>
          navigation.navigate("AllMatches", {
            snapshot,
            entries: joinMatches(ranking, listProducts(bundledCatalog)),
          })
        }
      />
    </ListGroup>
  )
}
