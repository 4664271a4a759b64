import { UNIT_SYSTEMS } from "@loftline/fit-engine"

import { useLocalization } from "@/i18n/localization"
import { useSettingsStore } from "@/stores/appStores"

import { RadioGroup } from "./Choice"

export function UnitSystemToggle() {
  const { t, unitSystem } = useLocalization()
  const updateSettings = useSettingsStore((state) => state.updateSettings)
  return (
    <RadioGroup
      label={t("units.label")}
      options={UNIT_SYSTEMS}
      getLabel={(option) => t(`units.system.${option}`)}
      value={unitSystem}
      onChange={(value) => updateSettings({ unitSystem: value })}
    />
  )
}
