import type { PropsWithChildren } from "react"

import { Column } from "./Layout"
import { Text } from "./Text"

export function Section({
  title,
  hint,
  children,
}: PropsWithChildren<{ title: string; hint?: string }>) {
  return (
    <Column gap="$md">
      <Column gap="$xs">
        <Text preset="label" role="heading" aria-level={2}>
          {title}
        </Text>
        {hint ? <Text preset="caption">{hint}</Text> : null}
      </Column>
      {children}
    </Column>
  )
}
