import { bundledCatalog } from "@loftline/fit-engine"

import { en } from "@/i18n/en"
import { es } from "@/i18n/es"

const listWords = (text) => text.toLowerCase().match(/\p{L}{2,}/gu) ?? []

function listTableWords(table) {
  return typeof table === "string"
    ? listWords(table.replace(/%\{\w+\}/g, " "))
    : Object.values(table).flatMap(listTableWords)
}

const productNames = bundledCatalog
  .flatMap((model) => [model.brandLabel, model.name])
  .sort((left, right) => right.length - left.length)
const spanishWords = new Set(listTableWords(es))
const englishOnlyWords = new Set(listTableWords(en).filter((word) => !spanishWords.has(word)))

/** Returns the visible or spoken texts that contain a word used only by the English strings. */
export async function findEnglishTexts(page) {
  const texts = await page.evaluate(() =>
    [...document.body.querySelectorAll("*")]
      .filter((element) => element.checkVisibility() && !element.closest("[data-testid=verbatim]"))
      .flatMap((element) => [
        element.ariaLabel,
        element.placeholder,
        ...[...element.childNodes].map((node) => node.nodeType === Node.TEXT_NODE && node.data),
      ])
      .filter(Boolean),
  )
  return texts.filter((text) => {
    const translatableText = productNames
      .reduce((remainder, name) => remainder.replaceAll(name, " "), text)
      .replace(/\S+@\S+/g, " ")
      // In a Spanish date, "may" abbreviates "mayo".
      .replace(/may \d{4}/g, " ")
    return listWords(translatableText).some((word) => englishOnlyWords.has(word))
  })
}
