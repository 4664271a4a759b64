import { formatISO } from "date-fns/formatISO"
import { parseISO } from "date-fns/parseISO"

/** `YYYY-MM-DD` in the device's time zone; `toISOString` would give the UTC date. */
export function formatLocalDate(date: Date): string {
  return formatISO(date, { representation: "date" })
}

/** Local noon, which exists on every date, whereas a daylight-saving change can skip midnight. */
export function parseLocalDate(localDate: string): Date {
  return parseISO(`${localDate}T12:00`)
}
