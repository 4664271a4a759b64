import { ArrowSquareOutIcon } from "phosphor-react-native/src/icons/ArrowSquareOut"

import { Button } from "@/components/Button"
import { ErrorMessage } from "@/components/ErrorMessage"
import { HeightRuler } from "@/components/HeightRuler"
import { HeroCard } from "@/components/HeroCard"
import { Card, Column, Divider, Row } from "@/components/Layout"
import { Notice } from "@/components/Notice"
import { ProductSpecs } from "@/components/product/ProductSpecs"
import { ScoreRing } from "@/components/ScoreRing"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { Text } from "@/components/Text"
import { useLocalization } from "@/i18n/localization"
import { describeReasons } from "@/i18n/matchText"
import type { ScreenProps } from "@/navigators/routes"
import { useExternalLink } from "@/services/links/useExternalLink"

export function ProductDetailScreen({ route }: ScreenProps<"ProductDetail">) {
  const { match, product, targets, primaryPosition } = route.params
  const localization = useLocalization()
  const { t, language, lengthSymbol, formatLengthValue, formatSpokenLength } = localization
  const { openLink, linkError } = useExternalLink()
  const heightCm = product.compressedHeightCm
  const variant = product.variantLabel[language]

  return (
    <Screen
      title={t("product.title")}
      footer={
        <>
          <ErrorMessage message={linkError} />
          {product.urlLanguage && (
            <Text preset="caption" textAlign="center">
              {t(`product.urlLanguage.${product.urlLanguage}`)}
            </Text>
          )}
          <Button
            icon={ArrowSquareOutIcon}
            label={t("product.openPage")}
            onPress={() => openLink(product.manufacturerUrl)}
          />
        </>
      }
    >
      <Column gap="$xs">
        <Text preset="label">{product.brandLabel}</Text>
        <Text preset="title" role="heading" aria-level={2}>
          {product.modelName}
        </Text>
        <Text preset="secondary">{variant}</Text>
      </Column>
      <HeroCard
        label={t("product.compressedHeight")}
        value={formatLengthValue(heightCm)}
        unit={lengthSymbol}
        spokenValue={formatSpokenLength(heightCm)}
        tint={primaryPosition}
      >
        <Text preset="caption">{t("product.compressedNote")}</Text>
      </HeroCard>
      <Section title={t("product.fit")}>
        <Card>
          <Row gap="$md">
            <ScoreRing score={match.score} position={primaryPosition} />
            <Text flex={1}>{describeReasons(match, product, targets, localization)}</Text>
          </Row>
          <Divider />
          <HeightRuler
            targets={targets}
            primaryPosition={primaryPosition}
            markers={[{ label: t("product.thisPillow"), heightCm }]}
          />
        </Card>
      </Section>
      <Notice
        title={t(`product.linkHint.${product.urlKind}`, { model: product.modelName, variant })}
        message={t("product.confirm")}
      />
      <ProductSpecs product={product} />
    </Screen>
  )
}
