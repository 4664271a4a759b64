import type { DatePickerProps } from "@/services/datePicker/datePicker"
import { CONTROL_HEIGHT, RADII, SPACING } from "@/theme/metrics"
import { usePalette, useThemeName } from "@/theme/ThemeProvider"

/** The community date picker renders nothing in a browser. */
export function BrowserDatePicker({ label, value, maximumDate, onChange }: DatePickerProps) {
  const palette = usePalette()
  return (
    <input
      type="date"
      aria-label={label}
      autoFocus
      defaultValue={value}
      max={maximumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        background: palette.card,
        border: `1px solid ${palette.outline}`,
        borderRadius: RADII.field,
        color: palette.text,
        colorScheme: useThemeName(),
        font: "17px InterRegular",
        minHeight: CONTROL_HEIGHT,
        paddingInline: SPACING.lg,
      }}
    />
  )
}
