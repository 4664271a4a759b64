import { type FitSnapshot, joinMatches } from "@loftline/fit-engine"
import { FunnelIcon } from "phosphor-react-native/src/icons/Funnel"
import type { ReactNode } from "react"

import { useLocalization } from "@/i18n/localization"

import { EmptyState } from "../EmptyState"
import { ListGroup } from "../List"
import { Notice } from "../Notice"
import { Section } from "../Section"
import { Text } from "../Text"
import { MatchRow } from "./MatchRow"

interface MatchesSectionProps {
  snapshot: FitSnapshot
  /** Shown when the filters removed every pillow. */
  emptyAction?: ReactNode
}

export function MatchesSection({ snapshot, emptyAction }: MatchesSectionProps) {
  const { t } = useLocalization()
  const { assessment, result, products, excludedCount } = snapshot
  const filterSummary =
    excludedCount === 0
      ? t("results.matches.noneExcluded")
      : t("results.matches.excluded", { count: excludedCount })

  if (result.matches.length === 0) {
    return (
      <EmptyState
        icon={FunnelIcon}
        title={t("results.matches.emptyTitle")}
        message={`${filterSummary} ${t("results.matches.emptyBody")}`}
      >
        {emptyAction}
      </EmptyState>
    )
  }

  const hasMatchInRange = result.matches.some((match) =>
    match.reasons.includes(`inside:${assessment.primaryPosition}`),
  )
  return (
    <Section title={t("results.matches.title")} hint={filterSummary}>
      {!hasMatchInRange && <Notice message={t("results.matches.closestOnly")} />}
      <ListGroup>
        {joinMatches(result.matches, products).map((entry, index) => (
          <MatchRow key={entry.match.variantId} rank={index + 1} snapshot={snapshot} {...entry} />
        ))}
      </ListGroup>
      <Text preset="caption">{t("results.matches.note")}</Text>
    </Section>
  )
}
