import { Image } from "expo-image"

import { Column } from "@/components/Layout"
import { ActionRow, ListGroup, ValueRow } from "@/components/List"
import { Disclaimer } from "@/components/results/Disclaimer"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { Text } from "@/components/Text"
import { LICENSE_IDS, LICENSES } from "@/config/licenses"
import { useLocalization } from "@/i18n/localization"
import type { ScreenProps } from "@/navigators/routes"
import { useThemeName } from "@/theme/ThemeProvider"

import appConfig from "../../app.json"
import darkMark from "../../assets/brand/splash-dark.png"
import lightMark from "../../assets/brand/splash-light.png"

const PRIVACY_TOPICS = ["fits", "photos", "account", "tracking"] as const

export function AboutScreen({ navigation }: ScreenProps<"About">) {
  const { t } = useLocalization()
  const mark = useThemeName() === "dark" ? darkMark : lightMark
  return (
    <Screen title={t("about.title")}>
      <Column alignItems="center">
        <Column aria-hidden>
          <Image source={mark} style={{ height: 112, width: 112 }} />
        </Column>
        <Text preset="headline">{t("common.appName")}</Text>
        <Text preset="caption">{t("about.version", { version: appConfig.expo.version })}</Text>
      </Column>
      <Disclaimer />
      <Section title={t("about.privacyTitle")}>
        <ListGroup>
          {PRIVACY_TOPICS.map((topic) => (
            <ValueRow
              key={topic}
              title={t(`about.privacy.${topic}.title`)}
              subtitle={t(`about.privacy.${topic}.body`)}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t("about.licensesTitle")}>
        <ListGroup>
          {LICENSE_IDS.map((licenseId) => (
            <ActionRow
              key={licenseId}
              title={t(`about.licenses.${licenseId}`)}
              subtitle={LICENSES[licenseId].spdxId}
              onPress={() => navigation.navigate("License", { licenseId })}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  )
}
