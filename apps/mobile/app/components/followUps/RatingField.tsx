import { RadioGroup } from "../Choice"
import { Row } from "../Layout"
import { Text } from "../Text"
import { FieldFrame } from "../TextField"

interface RatingFieldProps<Level> {
  label: string
  error?: string
  levels: readonly Level[]
  getLevelLabel(level: Level): string
  value: Level | null
  onChange(level: Level): void
}

/** One row of numbers, with words for both ends and for the chosen level. */
export function RatingField<Level extends number>({
  error,
  levels,
  getLevelLabel,
  ...props
}: RatingFieldProps<Level>) {
  const { label, value } = props
  return (
    <FieldFrame label={value === null ? label : `${label} · ${getLevelLabel(value)}`} error={error}>
      <RadioGroup
        {...props}
        options={levels}
        getLabel={String}
        getSpokenLabel={(level) => `${level}, ${getLevelLabel(level)}`}
      />
      <Row aria-hidden gap="$md" justifyContent="space-between">
        {[...levels.slice(0, 1), ...levels.slice(-1)].map((level) => (
          <Text key={level} preset="caption">
            {getLevelLabel(level)}
          </Text>
        ))}
      </Row>
    </FieldFrame>
  )
}
