import { Column } from "@/components/Layout"
import { Notice } from "@/components/Notice"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { LICENSES } from "@/config/licenses"
import { useLocalization } from "@/i18n/localization"
import type { ScreenProps } from "@/navigators/routes"

export function LicenseScreen({ route }: ScreenProps<"License">) {
  const { licenseId } = route.params
  const { t } = useLocalization()
  const { attribution, paragraphs } = LICENSES[licenseId]
  return (
    <Screen title={t(`about.licenses.${licenseId}`)}>
      <Notice message={t("about.licenseLanguage")} />
      <Column gap="$md" testID="verbatim">
        <Text preset="strong">{attribution}</Text>
        {paragraphs.map((paragraph) => (
          <Text key={paragraph} preset="caption">
            {paragraph}
          </Text>
        ))}
      </Column>
    </Screen>
  )
}
