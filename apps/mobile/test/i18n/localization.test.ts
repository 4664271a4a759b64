import { en } from "@/i18n/en"
import { es } from "@/i18n/es"
import { createLocalization } from "@/i18n/localization"
import { describeRangeFit } from "@/i18n/matchText"

function listPlaceholders(table) {
  if (typeof table === "string") return (table.match(/%\{\w+\}/g) ?? []).sort()
  return Object.fromEntries(
    Object.entries(table).map(([key, entry]) => [key, listPlaceholders(entry)]),
  )
}

test("every Spanish string has the placeholders of its English string", () => {
  expect(listPlaceholders(es)).toEqual(listPlaceholders(en))
})

test.each(["%{variant}", "%{date}", "{{model}}", "$& $$ $1"])(
  "the value %s is inserted verbatim",
  (model) => {
    const { t } = createLocalization("en", "metric")
    expect(t("product.linkHint.product", { model, variant: "Queen" })).toBe(
      `Check that the page shows ${model}, Queen.`,
    )
  },
)

test.each([
  ["en", "metric", 10, "0.5 cm below your side range"],
  ["en", "metric", 10.4, "Less than 0.5 cm below your side range"],
  ["en", "metric", 13.5, "Inside your side range"],
  ["en", "us", 16, "1 in above your side range"],
  ["es", "metric", 9, "1,5 cm por debajo de tu rango de lado"],
])(
  "in %s and %s units, %s cm is described as %j",
  (language, unitSystem, heightCm, expectedText) => {
    const target = { position: "side", minCm: 10.5, midCm: 12, maxCm: 13.5 }
    expect(describeRangeFit(heightCm, target, createLocalization(language, unitSystem))).toBe(
      expectedText,
    )
  },
)

test("a date is shown with the precision of its source", () => {
  const { formatDate } = createLocalization("es", "metric")
  expect(["2024", "2023-08", "2027-01-07"].map(formatDate)).toEqual([
    "2024",
    "ago 2023",
    "7 ene 2027",
  ])
})
