import {
  type Fill,
  FILLS,
  getTarget,
  MATCH_ORDERS,
  type MatchOrder,
  selectMatches,
  toggleSelection,
} from "@loftline/fit-engine"
import { FunnelIcon } from "phosphor-react-native/src/icons/Funnel"
import { useState } from "react"

import { Button } from "@/components/Button"
import { CardList } from "@/components/CardList"
import { CheckboxGroup, RadioGroup } from "@/components/Choice"
import { Dialog } from "@/components/Dialog"
import { Card, Column } from "@/components/Layout"
import { ActionRow, ListGroup } from "@/components/List"
import { MatchRow } from "@/components/results/MatchRow"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { Text } from "@/components/Text"
import { useLocalization } from "@/i18n/localization"
import { formatMaterials } from "@/i18n/productText"
import type { ScreenProps } from "@/navigators/routes"

export function AllMatchesScreen({ navigation, route }: ScreenProps<"AllMatches">) {
  const { snapshot } = route.params
  const localization = useLocalization()
  const { t, formatLength } = localization
  const [order, setOrder] = useState<MatchOrder>("score")
  const [fills, setFills] = useState<Fill[]>([])
  const [isFilterOpen, setIsFilterOpen] = useState(false)
  const target = getTarget(snapshot.result.targets, snapshot.assessment.primaryPosition)
  const ranking = route.params.entries.map((entry, index) => ({ ...entry, rank: index + 1 }))
  // Offering only the fills present means that no filter can empty the list.
  const availableFills = FILLS.filter((fill) =>
    ranking.some(({ product }) => product.fill === fill),
  )
  const entries = selectMatches(ranking, { order, fills, target })

  return (
    <Screen
      title={t("fitTools.allMatches.title")}
      scrollable={false}
      footer={
        entries.length > 1 && (
          <Button
            variant="secondary"
            label={t("fitTools.compare.pickerTitle")}
            onPress={() => navigation.navigate("ComparePicker", { snapshot, entries })}
          />
        )
      }
    >
      <CardList
        data={entries}
        keyExtractor={({ match }) => match.variantId}
        renderItem={({ item }) => (
          <Card padding={0}>
            <MatchRow snapshot={snapshot} {...item} />
          </Card>
        )}
        ListHeaderComponent={
          <Column gap="$lg" paddingBottom="$md">
            <Section title={t("fitTools.allMatches.sort")}>
              <RadioGroup
                label={t("fitTools.allMatches.sort")}
                options={MATCH_ORDERS}
                getLabel={(option) =>
                  t(`fitTools.allMatches.order.${option}`, { midpoint: formatLength(target.midCm) })
                }
                value={order}
                onChange={(value) => setOrder(value)}
              />
            </Section>
            <ListGroup>
              <ActionRow
                icon={FunnelIcon}
                title={t("fitTools.allMatches.filter")}
                subtitle={formatMaterials(fills, localization) || t("fitTools.allMatches.allFills")}
                onPress={() => setIsFilterOpen(true)}
              />
            </ListGroup>
            <Text preset="label">{t("fitTools.allMatches.count", { count: entries.length })}</Text>
          </Column>
        }
      />
      {isFilterOpen && (
        <Dialog
          title={t("fitTools.allMatches.filter")}
          dismissLabel={t("fitTools.allMatches.done")}
          onDismiss={() => setIsFilterOpen(false)}
        >
          <CheckboxGroup
            label={t("product.fill")}
            options={availableFills}
            getLabel={(fill) => t(`common.material.${fill}`)}
            values={fills}
            onToggle={(fill) => setFills(toggleSelection(FILLS, fills, fill))}
          />
        </Dialog>
      )}
    </Screen>
  )
}
