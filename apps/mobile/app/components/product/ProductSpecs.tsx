import type { Product } from "@loftline/fit-engine"

import { useLocalization } from "@/i18n/localization"
import { formatFirmness, formatLoft, formatMaterials } from "@/i18n/productText"

import { ListGroup, ValueRow } from "../List"
import { Section } from "../Section"

export function ProductSpecs({ product }: { product: Product }) {
  const localization = useLocalization()
  const { t, formatDate, formatRange, formatSpokenRange } = localization
  const { publishedLoftRange, source } = product
  return (
    <>
      <Section title={t("product.specs")}>
        <ListGroup>
          <ValueRow
            title={t("product.loft")}
            value={formatLoft(product, localization)}
            subtitle={t(`product.loftKind.${product.loftKind}`, {
              range: formatRange(publishedLoftRange),
            })}
          />
          <ValueRow title={t("product.firmness")} value={formatFirmness(product, localization)} />
          <ValueRow title={t("product.fill")} value={t(`common.material.${product.fill}`)} />
          <ValueRow
            title={t("product.materials")}
            value={formatMaterials(product.materials, localization)}
            subtitle={product.coverKnown ? undefined : t("product.coverUnknown")}
          />
          <ValueRow
            title={t("product.adjustable")}
            value={t(product.adjustable ? "common.yes" : "common.no")}
          />
          {product.adjustable && product.loftKind === "range" && (
            <ValueRow
              title={t("product.adjustmentRange")}
              value={formatRange(publishedLoftRange)}
              spokenValue={formatSpokenRange(publishedLoftRange)}
            />
          )}
        </ListGroup>
      </Section>
      <Section title={t("product.provenance")}>
        <ListGroup>
          <ValueRow title={t("product.source")} value={t(`product.sourceKind.${source.kind}`)} />
          <ValueRow
            title={t("product.sourceDate")}
            value={source.date ? formatDate(source.date) : t("product.notListed")}
          />
          <ValueRow
            title={t("product.checkedOn")}
            value={formatDate(product.specCheckedOn)}
            subtitle={t("product.checkedNote")}
          />
          <ValueRow
            title={t("product.affiliate")}
            value={t(product.affiliate ? "common.yes" : "common.no")}
            subtitle={t("product.affiliateNote")}
          />
        </ListGroup>
      </Section>
    </>
  )
}
