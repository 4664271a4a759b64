import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank"
import { useState } from "react"
import { Keyboard } from "react-native"

import { useLocalization } from "@/i18n/localization"
import type { DatePickerProps } from "@/services/datePicker/datePicker"
import { useServices } from "@/services/servicesContext"

import { ActionRow, ListGroup } from "./List"
import { FieldFrame } from "./TextField"

interface DateFieldProps extends Omit<DatePickerProps, "onClose"> {
  pickerLabel: string
  error?: string
}

export function DateField({ label, pickerLabel, error, ...props }: DateFieldProps) {
  const { DatePicker } = useServices()
  const formattedDate = useLocalization().formatDate(props.value)
  const [isOpen, setIsOpen] = useState(false)

  function togglePicker() {
    Keyboard.dismiss()
    setIsOpen(!isOpen)
  }

  return (
    <FieldFrame label={label} error={error}>
      <ListGroup>
        <ActionRow
          title={formattedDate}
          spokenLabel={`${label}: ${formattedDate}`}
          trailingIcon={CalendarBlankIcon}
          onPress={togglePicker}
        />
      </ListGroup>
      {isOpen && <DatePicker {...props} label={pickerLabel} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  )
}
