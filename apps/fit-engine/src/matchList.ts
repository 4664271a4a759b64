import type { ProductMatch } from "./catalog/product"
import type { Fill } from "./catalog/types"
import { getSortKey } from "./math"
import type { Match, Target } from "./types"

export const MATCH_ORDERS = ["score", "midpointDistance"] as const
export type MatchOrder = (typeof MATCH_ORDERS)[number]

/** How many matches after the first `shownCount` have the score of the last one shown. */
export function countHiddenTies(ranking: readonly Match[], shownCount: number): number {
  const lastShown = ranking[shownCount - 1]
  if (!lastShown) return 0
  const scoreKey = getSortKey(lastShown.score)
  return ranking.slice(shownCount).filter((match) => getSortKey(match.score) === scoreKey).length
}

/** An empty `fills` keeps every fill. Equal distances keep their rank order. */
export function selectMatches<Entry extends ProductMatch>(
  ranking: readonly Entry[],
  { order, fills, target }: { order: MatchOrder; fills: readonly Fill[]; target: Target },
): Entry[] {
  const entries = ranking.filter(
    ({ product }) => fills.length === 0 || fills.includes(product.fill),
  )
  if (order === "score") return entries
  const getDistanceKey = ({ product }: Entry) =>
    getSortKey(Math.abs(product.compressedHeightCm - target.midCm))
  return entries.sort((left, right) => getDistanceKey(left) - getDistanceKey(right))
}
