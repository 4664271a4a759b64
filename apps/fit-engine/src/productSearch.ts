import type { Product } from "./catalog/product"

/** Removes case, accents and the punctuation that keyboards and brands write inconsistently. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f'‘’.,®™-]/g, "")
}

/** Returns a search that keeps the products whose name contains every word of the query. */
export function createProductSearch(products: readonly Product[]): (query: string) => Product[] {
  const searchTexts = products.map(({ brandLabel, modelName, variantLabel }) =>
    normalizeSearchText([brandLabel, modelName, ...Object.values(variantLabel)].join(" ")),
  )
  return (query) => {
    const words = normalizeSearchText(query).split(/\s+/)
    return products.filter((_, index) => words.every((word) => searchTexts[index]?.includes(word)))
  }
}
