import { expect, test } from "vitest"

import {
  createFreeTextPillow,
  createProductSearch,
  parseFollowUpDraft,
  sortFollowUps,
  validateFitName,
} from "../src"

const TODAY = "2027-01-07"
const draft = {
  date: TODAY,
  ...createFreeTextPillow("Own"),
  comfort: 1,
  stiffness: 0,
  note: "😴".repeat(500),
}

test("a follow-up at every limit is accepted", () => {
  expect(parseFollowUpDraft(draft, TODAY)).toEqual({ answers: draft, errors: {} })
})

test.each([
  [{ date: "future" }, { date: "2027-01-08" }],
  [{ pillow: "required" }, { freeText: null }],
  [{ pillow: "required" }, { freeText: " \t" }],
  [{ pillow: "tooLong" }, { freeText: "x".repeat(81) }],
  [
    { comfort: "required", stiffness: "required" },
    { comfort: null, stiffness: null },
  ],
  [{ note: "tooLong" }, { note: "x".repeat(501) }],
])("an invalid follow-up gets the errors %j", (errors, changes) => {
  expect(parseFollowUpDraft({ ...draft, ...changes }, TODAY)).toEqual({ answers: null, errors })
})

test("follow-ups sort by date, then by when they were entered", () => {
  const followUps = [
    { id: "a", date: "2027-01-05", createdAt: "2027-01-07T10:00:00.000Z" },
    { id: "b", date: "2027-01-06", createdAt: "2027-01-06T09:00:00.000Z" },
    { id: "c", date: "2027-01-06", createdAt: "2027-01-06T08:00:00.000Z" },
  ]
  expect(sortFollowUps(followUps).map(({ id }) => id)).toEqual(["b", "c", "a"])
})

test.each([
  ["  ", "required"],
  ["x", undefined],
  [` ${"e\u0301".repeat(40)} `, undefined],
  ["x".repeat(41), "tooLong"],
])("the fit name %j has the error %s", (name, expectedError) => {
  expect(validateFitName(name)).toBe(expectedError)
})

test.each([
  ["", ["ROSENSKÄRM", "Sleeper’s Cloud"]],
  ["rosenskarm", ["ROSENSKÄRM"]],
  ["  CLÓUD   tempurpedic ", ["Sleeper’s Cloud"]],
  ["tempur pedic sleeper's", ["Sleeper’s Cloud"]],
  ["estandar", ["ROSENSKÄRM"]],
  ["(.*", []],
])("searching for %j finds %j", (query, expectedNames) => {
  const searchProducts = createProductSearch([
    {
      brandLabel: "IKEA",
      modelName: "ROSENSKÄRM",
      variantLabel: { en: "Standard", es: "Estándar" },
    },
    {
      brandLabel: "Tempur-Pedic",
      modelName: "Sleeper’s Cloud",
      variantLabel: { en: "Low", es: "Baja" },
    },
  ])
  expect(searchProducts(query).map(({ modelName }) => modelName)).toEqual(expectedNames)
})
