import { createCatalogPillow, createFreeTextPillow, type TriedPillow } from "@loftline/fit-engine"
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass"
import { useState } from "react"
import { type ScrollViewProps, SectionList } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"

import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { usePillowSections } from "@/components/followUps/usePillowSections"
import { Column, Divider } from "@/components/Layout"
import { ActionRow } from "@/components/List"
import { Screen, SCREEN_PADDING } from "@/components/Screen"
import { Text } from "@/components/Text"
import { TextField } from "@/components/TextField"
import { useLocalization } from "@/i18n/localization"
import type { ScreenProps } from "@/navigators/routes"
import { useSavedFit } from "@/stores/appStores"
import { SPACING } from "@/theme/metrics"
import { usePalette } from "@/theme/ThemeProvider"

export function PillowPickerScreen({ navigation, route }: ScreenProps<"PillowPicker">) {
  const { t, language } = useLocalization()
  const palette = usePalette()
  const [query, setQuery] = useState("")
  const sections = usePillowSections(useSavedFit(route.params.fitId), query)

  function pickPillow(pickedPillow: TriedPillow) {
    navigation.popTo("FollowUp", { ...route.params, pickedPillow }, { merge: true })
  }

  return (
    <Screen title={t("followUps.pillow.choose")} scrollable={false}>
      <Column paddingHorizontal="$xl" paddingVertical="$sm">
        <TextField
          label={t("followUps.pillow.search")}
          accessory={
            <Column paddingRight="$lg">
              <MagnifyingGlassIcon color={palette.secondaryText} size={20} />
            </Column>
          }
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      </Column>
      <SectionList
        sections={sections}
        keyExtractor={(product) => product.variantId}
        renderSectionHeader={({ section }) => (
          <Text preset="label" role="heading" aria-level={2} paddingBottom="$xs" paddingTop="$lg">
            {t(`followUps.pillow.${section.key}`)}
          </Text>
        )}
        renderItem={({ item: product }) => (
          <Column marginHorizontal={-SPACING.lg} testID="pillow-option">
            <ActionRow
              title={product.modelName}
              subtitle={`${product.brandLabel} · ${product.variantLabel[language]}`}
              onPress={() => pickPillow(createCatalogPillow(product))}
            />
          </Column>
        )}
        ItemSeparatorComponent={RowSeparator}
        ListEmptyComponent={
          <EmptyState
            icon={MagnifyingGlassIcon}
            title={t("followUps.pillow.notFoundTitle")}
            message={t("followUps.pillow.notFoundBody")}
          >
            <Button
              variant="secondary"
              label={t("followUps.pillow.useQuery")}
              onPress={() => pickPillow(createFreeTextPillow(query))}
            />
          </EmptyState>
        }
        contentContainerStyle={SCREEN_PADDING}
        initialNumToRender={12}
        keyboardShouldPersistTaps="handled"
        renderScrollComponent={renderKeyboardAwareScrollView}
        stickySectionHeadersEnabled={false}
        windowSize={5}
      />
    </Screen>
  )
}

/** Keeps the last rows reachable while the keyboard is open. */
function renderKeyboardAwareScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} />
}

function RowSeparator() {
  return <Divider />
}
