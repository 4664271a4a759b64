import { getDefaultSettings } from "@/stores/settingsStore"

test.each([
  [["es-MX"], "es", "metric"],
  [["es-US"], "es", "us"],
  [["en-US"], "en", "us"],
  [["fr-FR"], "en", "metric"],
  [["ca-ES", "es-ES", "en-US"], "es", "metric"],
])("the device locales %j give %s and %s units", (tags, language, unitSystem) => {
  const locales = tags.map((tag) => ({ languageCode: tag.slice(0, 2), regionCode: tag.slice(3) }))
  expect(getDefaultSettings(locales)).toMatchObject({ language, unitSystem })
})
