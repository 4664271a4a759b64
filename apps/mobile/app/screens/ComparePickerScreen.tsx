import { type ProductMatch, toggleSelection } from "@loftline/fit-engine"
import { useState } from "react"

import { Button } from "@/components/Button"
import { CardList } from "@/components/CardList"
import { CandidateRow } from "@/components/compare/CandidateRow"
import { COLUMN_LETTERS } from "@/components/compare/ComparisonTable"
import { ErrorMessage } from "@/components/ErrorMessage"
import { Card } from "@/components/Layout"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { useLocalization } from "@/i18n/localization"
import type { ScreenProps } from "@/navigators/routes"
import { useServices } from "@/services/servicesContext"

export function ComparePickerScreen({ navigation, route }: ScreenProps<"ComparePicker">) {
  const { snapshot, entries } = route.params
  const { t } = useLocalization()
  const { playHaptic } = useServices()
  const [selectedEntries, setSelectedEntries] = useState<ProductMatch[]>([])
  const [errorKey, setErrorKey] = useState<"instruction" | "limit" | null>(null)

  function toggleEntry(entry: ProductMatch) {
    const selection = toggleSelection(entries, selectedEntries, entry)
    if (selection.length > COLUMN_LETTERS.length) return setErrorKey("limit")
    playHaptic("selection")
    setErrorKey(null)
    setSelectedEntries(selection)
  }

  function handleSubmit() {
    if (selectedEntries.length < 2) setErrorKey("instruction")
    else navigation.navigate("Compare", { snapshot, entries: selectedEntries })
  }

  return (
    <Screen
      title={t("fitTools.compare.pickerTitle")}
      scrollable={false}
      footer={
        <>
          <ErrorMessage message={errorKey && t(`fitTools.compare.${errorKey}`)} />
          <Button
            label={t("fitTools.compare.submit", { total: selectedEntries.length })}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <CardList
        data={entries}
        extraData={selectedEntries}
        keyExtractor={({ match }) => match.variantId}
        renderItem={({ item }) => (
          <Card padding={0}>
            <CandidateRow
              {...item}
              checked={selectedEntries.includes(item)}
              onToggle={() => toggleEntry(item)}
            />
          </Card>
        )}
        ListHeaderComponent={
          <Text preset="secondary" paddingBottom="$md">
            {t("fitTools.compare.instruction")}
          </Text>
        }
      />
    </Screen>
  )
}
