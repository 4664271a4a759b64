import { expect, test } from "vitest"
import { z } from "zod"

import {
  bundledCatalog,
  deriveLoftCm,
  estimateCompressedHeightCm,
  FILLS,
  LOFT_KINDS,
  MATERIALS,
  SOURCE_KINDS,
  URL_KINDS,
} from "../src"

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/)
const textSchema = z.string().min(1)

const sourceSchema = z
  .strictObject({
    kind: z.enum(SOURCE_KINDS),
    location: textSchema.nullable(),
    date: z
      .string()
      .regex(/^\d{4}(-\d{2}){0,2}$/)
      .nullable(),
    caveat: textSchema.optional(),
  })
  .refine((source) => source.location ?? source.caveat, "location or caveat must name the source")

const variantSchema = z.strictObject({
  id: idSchema,
  label: textSchema,
  labelEs: textSchema,
  compressedHeightCm: z.number().min(1).max(25),
  loftCm: z.number().min(1).max(30),
  firmness: z.int().min(1).max(5),
  firmnessLabel: textSchema.nullable(),
  fill: z.enum(FILLS),
  materials: z.array(z.enum(MATERIALS)).min(1),
  adjustable: z.boolean(),
  affiliate: z.boolean(),
  specCheckedOn: z.iso.date(),
  publishedLoft: z
    .strictObject({
      values: z.array(z.number().positive()),
      unit: z.enum(["cm", "in"]),
      kind: z.enum(LOFT_KINDS),
    })
    .refine(
      ({ values, kind }) => values.length === (kind === "single" ? 1 : 2),
      "values must have one entry for kind=single and two otherwise",
    ),
  loftConfidence: z.enum(["high", "medium", "low"]),
  loftSources: z.array(sourceSchema).min(1),
})

const modelSchema = z.strictObject({
  id: idSchema,
  brandLabel: textSchema,
  name: textSchema,
  manufacturerUrl: z.url({ protocol: /^https$/ }),
  urlKind: z.enum(URL_KINDS),
  urlSource: sourceSchema.optional(),
  urlLanguage: z.literal("zh").optional(),
  sourceMarket: textSchema,
  fillMaterials: z.array(textSchema).min(1),
  coverMaterials: z.array(textSchema).min(1).nullable(),
  coverKnown: z.boolean(),
  variants: z.array(variantSchema).min(1),
})

const MATERIALS_BY_FILL = {
  memoryFoam: ["memoryFoam"],
  latex: ["latex"],
  shreddedFoam: ["shreddedFoam"],
  shreddedLatex: ["latex", "shreddedFoam"],
  polyester: ["polyester"],
  down: ["down", "feather"],
  feather: ["feather"],
  buckwheat: ["buckwheat"],
}

const variants = bundledCatalog.flatMap((model) =>
  model.variants.map((variant) => ({ ...variant, model })),
)

test("the catalog matches its schema", () => {
  expect(z.array(modelSchema).min(41).safeParse(bundledCatalog).error).toBeUndefined()
  expect(variants.length).toBeGreaterThanOrEqual(52)
})

test("model and variant IDs are unique", () => {
  const ids = [...bundledCatalog, ...variants].map((entry) => entry.id)
  expect([...new Set(ids)]).toEqual(ids)
})

test.each(variants)("$id has the values that its published facts imply", (variant) => {
  const { loftCm, fill, firmness, model } = variant
  expect(loftCm).toBe(deriveLoftCm(variant.publishedLoft, variant.adjustable))
  expect(variant.compressedHeightCm).toBe(estimateCompressedHeightCm(loftCm, fill, firmness))
  expect(variant.materials).toEqual(expect.arrayContaining(MATERIALS_BY_FILL[fill] ?? []))
  if (variant.firmnessLabel === null) expect(firmness).toBe(3)
  if (model.coverMaterials === null) expect(model.coverKnown).toBe(false)
  if (/polyester|microfiber/.test(model.coverMaterials))
    expect(variant.materials).toContain("polyester")
})

test.each([
  ["single", [5], "in", false, 12.7],
  ["contour", [9, 11], "cm", false, 11],
  ["range", [4, 13], "cm", true, 13],
  ["range", [4, 5], "in", false, 11.43],
  ["fillSetting", [4, 6], "in", true, 12.7],
])(
  "a %s loft of %j %s with adjustable=%s is %s cm",
  (kind, values, unit, adjustable, expectedCm) => {
    expect(deriveLoftCm({ kind, values, unit }, adjustable)).toBe(expectedCm)
  },
)

test.each([
  ["latex", 3, 7.4],
  ["water", 1, 5],
  ["down", 5, 6],
  ["buckwheat", 2, 9.5],
])("10 cm of %s at firmness %s compresses to %s cm", (fill, firmness, expectedCm) => {
  expect(estimateCompressedHeightCm(10, fill, firmness)).toBe(expectedCm)
})
