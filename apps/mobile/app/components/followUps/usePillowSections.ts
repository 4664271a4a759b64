import {
  bundledCatalog,
  createProductSearch,
  joinMatches,
  listProducts,
  type SavedFit,
} from "@loftline/fit-engine"
import { useMemo } from "react"

/** The pillows that match `query`: the fit's matches in rank order, then the rest of the catalog. */
export function usePillowSections(fit: SavedFit | undefined, query: string) {
  const searches = useMemo(() => {
    const matches = joinMatches(fit?.result.matches ?? [], fit?.products ?? [])
    const matchedIds = new Set(matches.map(({ match }) => match.variantId))
    const otherProducts = listProducts(bundledCatalog).filter(
      ({ variantId }) => !matchedIds.has(variantId),
    )
    return [
      {
        key: "matches",
        searchProducts: createProductSearch(matches.map(({ product }) => product)),
      },
      { key: "catalog", searchProducts: createProductSearch(otherProducts) },
    ] as const
  }, [fit])
  return searches
    .map(({ key, searchProducts }) => ({ key, data: searchProducts(query) }))
    .filter(({ data }) => data.length > 0)
}
