import { getDisplayScore, type ProductMatch } from "@loftline/fit-engine"
import { CheckIcon } from "phosphor-react-native/src/icons/Check"

import { useLocalization } from "@/i18n/localization"
import { formatProductName } from "@/i18n/productText"
import { usePalette } from "@/theme/ThemeProvider"

import { Column } from "../Layout"
import { listStyles } from "../List"
import { Text } from "../Text"
import { Touchable } from "../Touchable"

export function CandidateRow({
  match,
  product,
  checked,
  onToggle,
}: ProductMatch & { checked: boolean; onToggle(): void }) {
  const localization = useLocalization()
  const palette = usePalette()
  const name = formatProductName(product, localization)
  const score = localization.t("results.matches.score", { score: getDisplayScore(match.score) })
  return (
    <Touchable
      role="checkbox"
      label={`${name}. ${score}`}
      aria-checked={checked}
      onPress={onToggle}
      style={listStyles.row}
    >
      <Column
        alignItems="center"
        justifyContent="center"
        width={24}
        height={24}
        borderRadius={7}
        borderWidth={1.5}
        borderColor={checked ? "$text" : "$outline"}
        backgroundColor={checked ? "$text" : undefined}
      >
        {checked && <CheckIcon color={palette.background} size={14} weight="bold" />}
      </Column>
      <Column flex={1}>
        <Text>{name}</Text>
        <Text preset="caption">{score}</Text>
      </Column>
    </Touchable>
  )
}
