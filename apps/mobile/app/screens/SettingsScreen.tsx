import { LANGUAGES } from "@loftline/fit-engine"
import { ArrowSquareOutIcon } from "phosphor-react-native/src/icons/ArrowSquareOut"
import { HeartIcon } from "phosphor-react-native/src/icons/Heart"
import { InfoIcon } from "phosphor-react-native/src/icons/Info"
import { QuestionIcon } from "phosphor-react-native/src/icons/Question"

import { RadioGroup } from "@/components/Choice"
import { ErrorMessage } from "@/components/ErrorMessage"
import { ActionRow, ListGroup } from "@/components/List"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { StoredDataSection } from "@/components/storage/StoredDataSection"
import { UnitSystemToggle } from "@/components/UnitSystemToggle"
import { environment } from "@/config/environment"
import { useLocalization } from "@/i18n/localization"
import type { ScreenProps } from "@/navigators/routes"
import { useExternalLink } from "@/services/links/useExternalLink"
import { useSettingsStore } from "@/stores/appStores"
import { APPEARANCE_PREFERENCES } from "@/theme/colors"

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t, language } = useLocalization()
  const appearance = useSettingsStore((state) => state.appearance)
  const updateSettings = useSettingsStore((state) => state.updateSettings)
  const { openLink, linkError } = useExternalLink()
  const { donationUrl } = environment

  return (
    <Screen title={t("settings.title")}>
      <Section title={t("settings.language")}>
        <RadioGroup
          label={t("settings.language")}
          options={LANGUAGES}
          getLabel={(option) => t(`settings.languageOption.${option}`)}
          value={language}
          onChange={(value) => updateSettings({ language: value })}
        />
      </Section>
      <Section title={t("units.label")} hint={t("settings.unitsHint")}>
        <UnitSystemToggle />
      </Section>
      <Section title={t("settings.appearance")}>
        <RadioGroup
          label={t("settings.appearance")}
          options={APPEARANCE_PREFERENCES}
          getLabel={(option) => t(`settings.appearanceOption.${option}`)}
          value={appearance}
          onChange={(value) => updateSettings({ appearance: value })}
        />
      </Section>
      <StoredDataSection />
      <Section title={t("common.appName")}>
        <ListGroup>
          <ActionRow
            icon={QuestionIcon}
            title={t("help.title")}
            onPress={() => navigation.navigate("Help")}
          />
          <ActionRow
            icon={InfoIcon}
            title={t("about.title")}
            subtitle={t("about.subtitle")}
            onPress={() => navigation.navigate("About")}
          />
          {donationUrl && (
            <ActionRow
              icon={HeartIcon}
              trailingIcon={ArrowSquareOutIcon}
              title={t("settings.donate")}
              subtitle={t("settings.donateNote")}
              onPress={() => openLink(donationUrl)}
            />
          )}
        </ListGroup>
        <ErrorMessage message={linkError} />
      </Section>
    </Screen>
  )
}
