import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { endOfDay } from "date-fns/endOfDay"
import { useEffect, useEffectEvent } from "react"
import { Platform } from "react-native"

import { useLocalization } from "@/i18n/localization"
import { usePalette, useThemeName } from "@/theme/ThemeProvider"
import { formatLocalDate, parseLocalDate } from "@/utils/localDate"

import type { DatePickerProps } from "./datePicker"

function getPickerOptions({ value, maximumDate }: DatePickerProps) {
  return {
    mode: "date",
    value: parseLocalDate(value),
    maximumDate: endOfDay(parseLocalDate(maximumDate)),
  } as const
}

/** Uses the imperative API, because the library's component reopens its dialog on a re-render. */
function AndroidDatePicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      onValueChange(_event, date) {
        props.onChange(formatLocalDate(date))
        props.onClose()
      },
      onDismiss: props.onClose,
      onError: props.onClose,
    }),
  )
  useEffect(() => {
    openDialog()
  }, [])
  return null
}

function IosDatePicker(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      accessibilityLabel={props.label}
      accentColor={usePalette().side}
      display="inline"
      locale={useLocalization().language}
      onValueChange={(_event, date) => props.onChange(formatLocalDate(date))}
      style={{ alignSelf: "center" }}
      themeVariant={useThemeName()}
    />
  )
}

export const NativeDatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker
