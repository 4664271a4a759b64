/** A date picker is open while it is mounted. Dates are local `YYYY-MM-DD`. */
export interface DatePickerProps {
  label: string
  value: string
  maximumDate: string
  onChange(date: string): void
  /** Called by a picker that closes itself, such as Android's dialog. */
  onClose(): void
}
