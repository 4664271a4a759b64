import { Column } from "../Layout"
import { Text } from "../Text"

export function Introduction({ heading, message }: { heading: string; message: string }) {
  return (
    <Column gap="$sm">
      <Text preset="headline" role="heading" aria-level={2}>
        {heading}
      </Text>
      <Text preset="secondary">{message}</Text>
    </Column>
  )
}
