import { Column, Row } from "../Layout"
import { Text } from "../Text"

interface RatingMeterProps {
  label: string
  levelLabel: string
  level: number
  maximumLevel: number
}

export function RatingMeter({ label, levelLabel, level, maximumLevel }: RatingMeterProps) {
  return (
    <Column flexGrow={1} gap="$xs" minWidth="40%">
      <Text preset="caption">{label}</Text>
      <Row gap={3}>
        {Array.from({ length: maximumLevel }, (_, index) => (
          <Column
            key={index}
            backgroundColor={index < level ? "$text" : "$divider"}
            borderRadius="$pill"
            flex={1}
            height={4}
          />
        ))}
      </Row>
      <Text preset="captionStrong">{`${level} · ${levelLabel}`}</Text>
    </Column>
  )
}
