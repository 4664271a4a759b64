import type { SavedFit } from "@loftline/fit-engine"

import { Column } from "../Layout"
import { Text } from "../Text"
import { useFitSummary } from "./useFitSummary"

export function FitHeading({ fit }: { fit: SavedFit }) {
  const { name, caption } = useFitSummary(fit)
  return (
    <Column gap="$xs">
      <Text preset="title" role="heading" aria-level={2}>
        {name}
      </Text>
      <Text preset="caption">{caption}</Text>
    </Column>
  )
}
